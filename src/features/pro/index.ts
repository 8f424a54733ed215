export { ProScreen } from './pro-screen';
export { proDetail } from './pro-detail';
export { useUnlock } from './use-unlock';
