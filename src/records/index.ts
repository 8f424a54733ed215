export { dailyStats, type DailyStat } from './daily-stats';
export { setRecordsAside, type Records } from './database';
export { readEntitlement, writeEntitlement, type EntitlementRow } from './entitlement-cache';
export {
  hasPass,
  recentSessions,
  techniqueRecord,
  type GradePass,
  type StoredSession,
} from './history';
export { newLearner, PICTURES, type Learner, type Settings } from './household';
export * from './household-hooks';
export { RecordsProvider, startRecords, type OpenRecords } from './provider';
export * from './record-hooks';
export type { LoggedAnswer, SessionLog, SessionState } from './session-log';
export { troubleOf, type Trouble } from './trouble';
export { flashBests } from './flash-bests';
export { loadSitting, recentSittings, type Sitting } from './sittings';
