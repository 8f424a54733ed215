export { Abacus, type RodRuler } from './abacus';
export { ClearButton } from './clear-button';
export { useAbacus, type AbacusController } from './controller';
export { useMovePlayer, type MovePlayer } from './use-move-player';
export type { Live } from './live/live';
export { LiveBox } from './live/live-box';
export { LiveText } from './live/live-text';
export { Sprite } from './live/sprite';
