import type { Catalogue } from '../catalogue';

export const print: Catalogue['print'] = {};
