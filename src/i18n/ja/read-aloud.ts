import type { Catalogue } from '../catalogue';

export const readAloud: Catalogue['readAloud'] = {};
