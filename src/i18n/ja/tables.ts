import type { Catalogue } from '../catalogue';

export const tables: Catalogue['tables'] = {
  states: { quick: 'すぐ いえる', slow: 'もう すこし', slipped: 'まちがえた', unmet: 'これから' },
  listen: 'いっしょに となえる',
};
