export { flashBests, gradeBests } from './bests';
export {
  chainOfSession,
  loadChain,
  openChain,
  unfinishedChain,
  type Chain,
  type ChainSession,
  type StoredChain,
} from './chains';
export { courseHistory, coursePlace, stampedDates, type StoredHistory } from './course';
export * from './course-hooks';
export { saveRound, saveStamp, saveStart } from './course-log';
export { dailyStats, idleDay, type DailyStat } from './daily-stats';
export type { Records } from './database';
export { readEntitlement, writeEntitlement, type EntitlementRow } from './entitlement-cache';
export { knownHabits, skillRecord, slipExample } from './evidence';
export { examRecord } from './exam-record';
export { setRecordsAside } from './file-choice';
export {
  chainSummaries,
  lastPracticeDate,
  type ChainSummary,
  type SessionSummary,
} from './history';
export { newLearner, PICTURES, preferencesOf, type Learner, type Settings } from './household';
export * from './household-hooks';
export { loadCertificate, type Certificate, type GradePass } from './passes';
export {
  dropPrintedPaper,
  loadPrintedPaper,
  paperNumber,
  savePrintedPaper,
  type PrintedPaper,
  type WaitingPaper,
} from './printed-papers';
export { RecordsProvider, startRecords, useOpenRecords, type OpenRecords } from './provider';
export * from './record-hooks';
export { salvageRecords, type Salvage } from './salvage';
export { closeChain, createSessionSaver, type SaveSession } from './session-log';
export { storageStatus } from './storage-status';
export { failureOf, type StorageFailure } from './failure';
export { useReserve } from './use-reserve';
export { latestMistake, timedWeeks, weeklyWork, type WeekOfWork, type Weeks } from './weekly-work';
