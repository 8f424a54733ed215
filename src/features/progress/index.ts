export { SessionDetailScreen } from './history/session-detail-screen';
export { ProgressScreen } from './progress-screen';
