export { CoachCard } from './coach-card';
export { Demonstration } from './demonstration';
export { SlipCard } from './slip-card';
export { useGuide } from './use-guide';
export { strokeWords } from './words';
