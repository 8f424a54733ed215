import type { Catalogue } from '../catalogue';

export const learners: Catalogue['learners'] = {};
