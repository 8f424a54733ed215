export const path = {
  stoneIs: {
    here: '{{name}}: you are here',
    ahead: '{{name}}: still to come',
    skipped: '{{name}}: before your starting point',
    passed: '{{name}}: passed',
    learnt: '{{name}}: learnt',
    locked: '{{name}}: locked',
  },
};
