import type { Catalogue } from '../catalogue';

export const home: Catalogue['home'] = {
  grade: 'きゅう',
  gradeLocked: '{{grade}}きゅう、かぎつき',
  gradePassed: '{{grade}}きゅう、ごうかく',
  settings: 'せってい',
  freePlay: 'じゆうに はじく',
  tutorial: 'そろばんの つかいかた',
  progress: 'きろく',
  today: 'きょう',
  startToday: 'きょうの れんしゅうを はじめる',
  practiseMore: 'きょうは おしまい。もっと れんしゅうする',
  path: 'ちず',
  parts: { review: 'おさらい', new: 'あたらしい', head: 'あたまで' },
  partIs: { waiting: '{{name}}', current: '{{name}}、つぎは これ', done: '{{name}}、できた' },
  select: {
    subject: 'れんしゅうする もの',
    passed: '{{subject}}、ごうかく',
    flashPace: '{{seconds}}びょうごと',
    best: '{{subject}}、さいこう {{best}}もん',
    passMark: '{{score}}で ごうかく',
    how: 'やりかた：',
    cannotPass: 'ごうかくには ならないよ',
    ownSoroban: 'はじいて こたえを いれよう',
    drills: 'とっくん',
    flashPlus: 'だんい・じゆうフラッシュ',
  },
};
