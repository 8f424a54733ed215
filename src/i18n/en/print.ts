export const print = {
  worksheets: 'Worksheets',
  grade: 'Grade',
  subject: 'Subject',
  paper: 'Paper',
  sizes: {
    A4: 'A4',
    Letter: 'Letter',
  },
  print: 'Print or save',
  hint: 'Each one is new. A blank page keeps the answers off its back.',
  failed: 'Printing did not start. Try again.',
  name: 'Name',
  date: 'Date',
  score: 'Score',
  answers: 'Answers',
  certificate: {
    title: 'Practice Certificate',
    open: 'Print a certificate',
    awardedTo: 'Awarded to',
    body: 'for passing the mock examination in',
    notOfficial:
      'This is a practice certificate. It is not official, and no examining body issued it.',
  },
};
