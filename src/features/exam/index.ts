export { ExamScreen } from './exam-screen';
export { useReadiness } from './use-readiness';
