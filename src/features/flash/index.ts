export { FlashReview } from './flash-review';
export { FlashStage } from './flash-stage';
