import type { Catalogue } from '../catalogue';

export const flash: Catalogue['flash'] = {
  replay: 'もういちど みる',
  stop: 'とめる',
  plus: {
    dans: '1〜10だん',
    digits: 'けた',
    terms: 'くちすう',
    intervalMs: '1くちの びょうすう',
    less: '{{name}}を へらす',
    more: '{{name}}を ふやす',
    best: 'ベスト {{correct}}/{{total}}',
    setting: '{{digits}}けた {{terms}}くち · {{seconds}}びょうずつ',
    locked: 'Proが ひつよう',
    beyondFree: '{{grade}}きゅうより ながい もの、はやい ものは Proで できるよ。',
    fastWarning: 'いちばん はやいと 1びょうに 5かい ひかるよ。ときどき めを やすめてね。',
  },
};
