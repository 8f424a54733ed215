export const abacus = {
  rod: {
    ones: 'ones rod',
    tens: 'tens rod',
    hundreds: 'hundreds rod',
    thousands: 'thousands rod',
    numbered: '{{number}}th rod',
  },
  finger: { thumb: 'thumb', index: 'finger' },
};
