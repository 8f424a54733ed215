import type { Catalogue } from '../catalogue';

export const freePlay: Catalogue['freePlay'] = {
  readout: 'かずを みせる',
};
