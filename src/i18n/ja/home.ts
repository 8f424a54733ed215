import type { Catalogue } from '../catalogue';

export const home: Catalogue['home'] = {
  grade: 'きゅう',
  gradeLocked: '{{grade}}きゅう、かぎつき',
  gradePassed: '{{grade}}きゅう、ごうかく',
  settings: 'せってい',
  freePlay: 'じゆうに はじく',
  tutorial: 'そろばんの つかいかた',
  startHere: 'ここから',
  progress: 'きろく',
  today_one: 'きょう {{count}}もん',
  today_other: 'きょう {{count}}もん',
  select: {
    subject: 'れんしゅうする もの',
    passed: '{{subject}}、ごうかく',
    flashPace: '{{seconds}}びょうごとに かずが でるよ',
    guided: 'やじるしが うごかしかたを おしえるよ',
    'own-soroban': 'ほんものを はじいて こたえを いれよう',
    'read-aloud': 'かずを きいて はじこう',
    beads: 'たまの みえかた',
    noBeads: 'そろばんなし',
    drills: 'とっくん',
    drillsDetail: 'たまの うごかしかたを ひとつずつ',
    flashPlus: 'だんい・じゆうフラッシュ',
    flashPlusDetail: '1きゅうの さきへ。はやさも えらべるよ',
  },
};
