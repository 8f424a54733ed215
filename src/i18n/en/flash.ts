export const flash = {
  replay: 'Replay',
  stop: 'Stop',
  plus: {
    dans: 'Dan 1 to 10',
    digits: 'Digits',
    terms: 'Numbers',
    intervalMs: 'Seconds for each',
    less: '{{name}}: less',
    more: '{{name}}: more',
    best: 'Best {{correct}}/{{total}}',
    setting: '{{digits}}-digit × {{terms}} · {{seconds}} s each',
    locked: 'Needs Pro',
    beyondFree: 'Longer or faster than grade {{grade}} needs Pro.',
    fastWarning: 'The fastest levels flash up to five times a second. Rest your eyes often.',
  },
};
