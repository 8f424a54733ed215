import type { Catalogue } from '../catalogue';

export const practice: Catalogue['practice'] = {
  counter: '{{total}}もんの うち {{number}}もんめ',
  answerField: 'こたえ',
  yourAnswer: 'あなたの こたえ',
  correctAnswer: 'ただしい こたえ',
  leftOver: 'のこり {{beads}}',
  noAnswer: 'こたえなし',
  setBeadsFirst: 'たまを うごかしてね。',
  whatTotal: 'ぜんぶで いくつ？',
  skip: 'とばす',
  timeLeft: 'のこりじかん {{time}}',
  quit: {
    title: 'ここで やめる？',
    message: 'ここまでの こたえは のこるよ。',
    stay: 'つづける',
    leave: 'やめる',
  },
  handIn: {
    title: 'さいごの もんだいです',
    message: 'まだの もんだい：{{open}}もん',
    goBack: 'もどって とく',
    confirm: 'ていしゅつする',
  },
  result: {
    passed: 'ごうかく',
    allRight: 'ごめいさん！',
    finished: 'がんばったね',
    passAt: '{{score}}もん せいかいで ごうかく',
    ended: 'おかえりなさい',
    endedDetail: 'ながい おやすみだったので、ここで おしまいです。',
    time: 'じかん',
    retry: 'まちがいを やりなおす',
    again: 'もういちど',
    tryFade: 'つぎは「{{level}}」',
    noBeads: 'そろばんなし',
  },
  locked: {
    title: 'Pro が ひつようです',
    message: '10きゅうから 7きゅうは いつでも できるよ。',
    unlock: 'おうちの ひとに きく',
  },
};
