export { LESSONS, LessonScreen } from './lesson-screen';
