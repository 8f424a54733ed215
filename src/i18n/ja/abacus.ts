import type { Catalogue } from '../catalogue';

export const abacus: Catalogue['abacus'] = {};
