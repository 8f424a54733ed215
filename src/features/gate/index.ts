export { ParentalGate } from './parental-gate';
