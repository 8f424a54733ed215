import type { Catalogue } from '../catalogue';

export const flash: Catalogue['flash'] = {
  totals: 'でた かずと、そこまでの ごうけい',
  makes: '{{term}}で {{total}}',
  replay: 'もういちど みる',
  stop: 'とめる',
  plus: {
    title: 'もっと フラッシュ',
    tabs: 'フラッシュの しゅるい',
    dans: '1〜10だん',
    shape: '{{digits}}けた {{terms}}くち',
    seconds: '{{seconds}}びょう',
    digits: 'けた',
    terms: 'くちすう',
    intervalMs: '1くちの びょうすう',
    less: '{{name}}を へらす',
    more: '{{name}}を ふやす',
    best: 'ベスト {{correct}}/{{total}}',
    bests: 'じこベスト',
    noBests: '10もん おわると、いちばん よい てんすうが ここに のこるよ。',
    setting: '{{digits}}けた {{terms}}くち · {{seconds}}びょうずつ',
    locked: 'Proが ひつよう',
    askParent: 'おうちの ひとに きく',
    beyondFree: '{{grade}}きゅうより ながい もの、はやい ものは Proで できるよ。',
    fastWarning: 'いちばん はやいと 1びょうに 5かい ひかるよ。ときどき めを やすめてね。',
  },
};
