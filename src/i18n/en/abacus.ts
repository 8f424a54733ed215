export const abacus = {};
