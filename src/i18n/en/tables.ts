export const tables = {
  states: { quick: 'Quick', slow: 'Not quick yet', slipped: 'Slipped', unmet: 'Not met' },
  listen: 'Say it with me',
};
