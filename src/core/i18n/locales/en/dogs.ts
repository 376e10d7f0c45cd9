export const dogs = {};
