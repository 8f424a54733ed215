export { LessonScreen } from './lesson-screen';
export { UnitScreen } from './unit-screen';
