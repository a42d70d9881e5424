export const stockKinds = {};
