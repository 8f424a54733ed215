import type { Catalogue } from '../catalogue';

export const freePlay: Catalogue['freePlay'] = {};
