export const readAloud = {
  /** Spoken, in the reading language, which need not be the language of the screen. */
  script: {
    open: 'Starting with {{amount}}',
    add: 'Plus {{amount}}',
    subtract: 'Minus {{amount}}',
    addMore: 'Plus {{amount}}',
    subtractMore: 'Minus {{amount}}',
    term: '{{call}}.',
    lastTerm: '{{call}}. That is all.',
  },
  pace: 'Pace',
  paces: { slow: 'Slow', steady: 'Steady', fast: 'Fast' },
  language: 'Read in',
  languages: { en: 'English', ja: 'Japanese' },
  noVoice: 'This device has no {{language}} voice of its own, so the list is written.',
  status: {
    reading: 'Listen',
    finished: 'That is all',
    stopped: 'The reading stopped',
  },
  position: 'Number {{position}} of {{total}}',
  again: 'Hear it again',
  showList: 'Show the list',
};
