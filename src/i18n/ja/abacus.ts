import type { Catalogue } from '../catalogue';

export const abacus: Catalogue['abacus'] = {
  rod: {
    ones: 'いちのくらい',
    tens: 'じゅうのくらい',
    hundreds: 'ひゃくのくらい',
    thousands: 'せんのくらい',
    numbered: 'みぎから {{number}}けため',
  },
  finger: { thumb: 'おやゆび', index: 'ひとさしゆび' },
};
