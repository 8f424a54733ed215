import type { Stage } from '@/core/syllabus/course/stages';

export const course = {
  stages: {
    numbers: 'Numbers',
    simple: 'Simple moves',
    five: 'Friends of 5',
    ten: 'Friends of 10',
    combined: 'Five and ten together',
    across50: 'Across 50',
    tables: 'Times tables',
    multiplying: 'Multiplying',
    bigger: 'Bigger numbers',
    dividing: 'Dividing',
    longer: 'Longer work',
    longDivision: 'Long division',
    head: 'In your head',
  } satisfies Record<Stage, string>,
  extra: 'More after Today',
  placement: 'Placement check',
  areYouNew: 'Are you new to the abacus?',
  beginner: 'I am new',
  notNew: 'I know some',
  endings: { stamped: 'Today is done!', placed: 'We found your place!', stopped: 'Welcome back!' },
  goOn: 'Go on',
};
