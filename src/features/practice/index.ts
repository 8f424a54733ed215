export { Lock } from './lock';
export { PracticeScreen } from './practice-screen';
export { WithReview } from './review/with-review';
export { SessionRunner } from './session-runner';
export { planSession } from './session/plan-session';
export {
  givenAnswers,
  isComplete,
  isPassed,
  outcomeOf,
  type Round,
  type SessionPlan,
} from './session/round';
export { QuitDialog } from './quit-dialog';
