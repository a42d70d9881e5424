export const attendanceKinds = {};
