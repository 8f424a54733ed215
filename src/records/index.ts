export { dailyStats, type DailyStat } from './daily-stats';
export { setRecordsAside, type Records } from './database';
export { readEntitlement, writeEntitlement, type EntitlementRow } from './entitlement-cache';
export {
  loadSession,
  recentSessions,
  techniqueRecord,
  type GradePass,
  type StoredSession,
} from './history';
export { newLearner, PICTURES, type Learner, type Settings } from './household';
export * from './household-hooks';
export { RecordsProvider, startRecords, type OpenRecords } from './provider';
export * from './record-hooks';
export type { SessionLog, SessionState } from './session-log';
export { troubleOf, type Trouble } from './trouble';
export { flashBests, type FlashBest } from './flash-bests';
export { recentSittings, type Sitting } from './sittings';
