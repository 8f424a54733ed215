// Apart from the index, which would bring the gate and the parent's screens into Home's script.
export { AnimalDialog } from './animal-dialog';
export { LearnerSwitcher } from './learner-switcher';
