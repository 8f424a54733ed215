export { StepListScreen } from './step-list-screen';
export { StepScreen } from './step-screen';
