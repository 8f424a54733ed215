// Apart from the index, which would bring the gate and the offer into Home's script.
export { useUnlock } from './use-unlock';
