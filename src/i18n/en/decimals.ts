export const decimals = {
  borrow: {
    why: 'Too little to take from.',
    how: 'Borrow {{loan}}.',
    label: 'Borrow',
    name: 'Borrowing a 1',
  },
  repay: {
    why: 'The borrowed 1 is back.',
    how: 'Take {{loan}} off.',
    label: 'Repay',
    name: 'Paying the 1 back',
  },
};
