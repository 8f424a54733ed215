export const freePlay = {
  readout: 'Show the number',
  turn: 'Turn sideways for bigger beads',
};
