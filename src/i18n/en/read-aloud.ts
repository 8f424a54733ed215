export const readAloud = {};
