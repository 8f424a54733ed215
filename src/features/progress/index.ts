export { ProgressScreen } from './progress-screen';
export { SessionDetailScreen } from './session-detail-screen';
