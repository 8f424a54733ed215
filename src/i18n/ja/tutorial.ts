import type { Catalogue } from '../catalogue';

export const tutorial: Catalogue['tutorial'] = {};
