import type { Catalogue } from '../catalogue';

export const flash: Catalogue['flash'] = {};
