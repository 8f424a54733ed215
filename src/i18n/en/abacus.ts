export const abacus = {
  rod: {
    ones: 'ones rod',
    tens: 'tens rod',
    hundreds: 'hundreds rod',
    thousands: 'thousands rod',
    numbered: '{{number}}th rod',
    tenths: 'tenths rod',
    hundredths: 'hundredths rod',
    thousandths: 'thousandths rod',
    decimal: '{{number}}th decimal rod',
  },
  turn: 'Turn sideways for bigger beads',
};
