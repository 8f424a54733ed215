export { ChainRunner, type CoverProps, type ResultProps } from './chain/chain-runner';
export { Lock } from './chain/lock';
export { snapshotAtHand, ReadAhead } from './chain/read-ahead';
export { useCall } from './paper/use-call';
export { PracticeScreen } from './practice-screen';
export { MarkedSession } from './result/marked-session';
export { WithReview } from './review/with-review';
export { QuitDialog } from './session/quit-dialog';
export { SampleSession } from './session/sample-session';
