export const advances = {};
