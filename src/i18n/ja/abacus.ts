import type { Catalogue } from '../catalogue';

export const abacus: Catalogue['abacus'] = {
  rod: {
    ones: 'いちのくらい',
    tens: 'じゅうのくらい',
    hundreds: 'ひゃくのくらい',
    thousands: 'せんのくらい',
    numbered: 'いちのくらいから {{number}}けため',
    tenths: 'じゅうぶんのいちのくらい',
    hundredths: 'ひゃくぶんのいちのくらい',
    thousandths: 'せんぶんのいちのくらい',
    decimal: 'しょうすう だい{{number}}い',
  },
  turn: 'よこに すると たまが おおきく なるよ',
};
