import type { Syllabus } from '@/core/syllabus/examinations';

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
  body: 'Modelled on',
  bodies: { zenshuren: 'Zenshuren', nissho: 'Nissho' } satisfies Record<Syllabus, string>,
  modelledOn: 'Modelled on the {{body}} papers, for practice. It is not official.',
  share: '{{problems}} problems, in about {{minutes}} minutes of the paper’s time',
  wholePaper: 'Whole paper: {{terms}}',
  rules: {
    commas: 'Write a comma every three whole digits.',
    rounding:
      'Round half up to 3 places, or to a whole yen. Do not pad an exact answer with zeros.',
    negative: 'Write − before a total that is below zero.',
  },
  sitting: {
    title: 'Print a mock exam',
    name: 'Grade {{grade}}, modelled on {{body}}',
    hint: 'The paper then waits on the exam’s cover until it is sat. The last page holds the answers, so keep it back. It is not official.',
    which: 'What to print',
    new: 'A new paper',
    discard: 'Throw this paper away',
  },
  certificate: {
    syllabus: 'Modelled on the {{body}} syllabus',
    title: 'Practice Certificate',
    open: 'Print a certificate',
    awardedTo: 'Awarded to',
    body: 'for passing the mock examination in',
    notOfficial:
      'This is a practice certificate. It is not official, and no examining body issued it.',
  },
};
