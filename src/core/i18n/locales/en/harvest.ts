export const harvest = {};
