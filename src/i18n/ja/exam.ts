import type { Catalogue } from '../catalogue';

export const exam: Catalogue['exam'] = {};
