export { CoachCard } from './coach-card';
export { GuidePanel } from './guide-panel';
export { PlayerControls } from './player-controls';
export { SlipCard } from './slip-card';
export { useDemonstration, type Demonstration } from './use-demonstration';
export { useGuide } from './use-guide';
export { strokeWords } from './words';
