export const tutorial = {
  step: 'Step {{index}}',
  set: 'Set {{target}}',
  make: '{{sum}}: make {{target}}',
  locked: '{{title}}, locked',
  ticked: '{{title}}, done',
  myTurn: 'My turn',
  again: 'Again',
  finished: 'You know the beads!',
  finishedDetail: 'Drills come next. They lead up to grade 10.',
  hint: {
    is: 'That is {{value}}.',
    up_one: 'Slide one more bead up.',
    up_other: 'Slide {{count}} more beads up.',
    back_one: 'Slide one bead back.',
    back_other: 'Slide {{count}} beads back.',
    fiveDown: 'Bring the top bead down.',
    fiveUp: 'Push the top bead back up.',
    onRod: 'Look at the {{rod}}.',
  },
  steps: {
    '1': {
      title: 'One-beads',
      text: 'Each low bead is 1. It counts when it touches the white bar. Start at the red dot.',
    },
    '2': {
      title: 'The five-bead',
      text: 'The top bead is 5. Bring it down to the bar.',
    },
    '3': {
      title: 'Both together',
      text: '5 and 2 make 7. Pinch them to the bar.',
    },
    '4': {
      title: 'The tens rod',
      text: 'The next rod to the left counts tens. Set 6 there, then 2 at the red dot.',
    },
    '5': {
      title: 'Adding',
      text: 'To add, move more beads to the bar. 7 is 5 and 2.',
    },
    '6': {
      title: 'Taking away',
      text: 'To take away, move beads off the bar. 6 is 1 and 5.',
    },
    '7': {
      title: 'Making five',
      text: 'No low bead is left. Bring 5 down, and take 4 away.',
    },
    '8': {
      title: 'Making five again',
      text: '4 and 1 are friends of five. Bring 5 down, and take 1 away.',
    },
    '9': {
      title: 'Making ten',
      text: 'This rod is full. Take 9 away, and put 1 on the tens rod.',
    },
    '10': {
      title: 'Making ten again',
      text: '7 and 3 are friends of ten. Take 3 away, and put 1 on the tens rod.',
    },
    '11': {
      title: 'Breaking five',
      text: 'There are only 2 low beads to take. Put in 2, and take 5 away.',
    },
    '12': {
      title: 'Borrowing ten',
      text: '2 is too small. Take the ten away, and put 1 back.',
    },
  },
};
