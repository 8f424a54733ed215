export { CoachCard } from './coach-card';
export { SlipCard } from './slip-card';
export { useDemonstration } from './use-demonstration';
export { useGuide } from './use-guide';
export { strokeWords } from './words';
