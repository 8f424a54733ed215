export { ExamScreen } from './exam-screen';
