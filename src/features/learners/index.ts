export { AnimalDialog } from './animal-dialog';
export { useNamedLearners } from './identity';
export { LearnerSwitcher } from './learner-switcher';
export { LearnersScreen } from './learners-screen';
export { MoveSession } from './move-session';
export { ResetScreen } from './reset-screen';
