export { certificateOf } from './certificate';
export { worksheetOf } from './worksheet';
