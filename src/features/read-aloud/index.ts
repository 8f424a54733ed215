export { ReadAloudOptions } from './read-aloud-options';
export { SpokenList } from './spoken-list';
