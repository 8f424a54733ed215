export const freePlay = {
  readout: 'Show the number',
};
