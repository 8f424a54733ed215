import type { Catalogue } from '../catalogue';

export const readAloud: Catalogue['readAloud'] = {
  script: {
    open: '願いましては、{{amount}}',
    add: '加えて、{{amount}}',
    subtract: '引いては、{{amount}}',
    addMore: '{{amount}}',
    subtractMore: '{{amount}}',
    term: '{{call}}円なり',
    lastTerm: '{{call}}円では',
  },
  pace: 'はやさ',
  paces: { slow: 'ゆっくり', steady: 'ふつう', fast: 'はやい' },
  language: 'よむ ことば',
  languages: { en: 'えいご', ja: 'にほんご' },
  noVoice: 'この たんまつには {{language}}の こえが ないので、すうじを みせるよ。',
  status: {
    reading: 'よく きいてね',
    finished: 'おしまい',
    stopped: 'よみあげが とまったよ',
  },
  position: '{{total}}くちの うち {{position}}くちめ',
  again: 'もういちど きく',
  showList: 'すうじを みる',
};
