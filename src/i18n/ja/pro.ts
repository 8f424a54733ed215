import type { Catalogue } from '../catalogue';

export const pro: Catalogue['pro'] = {};
