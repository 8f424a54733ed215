export const startingPoint = {
  title: 'Starting point',
  detail: 'Where Today goes on from',
  about:
    'Today goes on from the place that you choose. Everything before it is taken as known, and everything after it is taught. Stamps and passes stay.',
  learner: 'Learner',
  grades: 'At a grade',
};
