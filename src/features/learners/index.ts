export { AnimalDialog } from './animal-dialog';
export { useNamedLearners } from './identity';
export { LearnerChoices } from './learner-choices';
export { LearnersScreen } from './learners-screen';
export { MoveSessionScreen } from './move-session-screen';
export { ResetScreen } from './reset-screen';
export { SessionOwner } from './session-owner';
