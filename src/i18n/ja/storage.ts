import type { Catalogue } from '../catalogue';

export const storage: Catalogue['storage'] = {};
