export const freePlay = {};
