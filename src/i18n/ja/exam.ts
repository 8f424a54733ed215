import type { Catalogue } from '../catalogue';

export const exam: Catalogue['exam'] = {
  title: '{{grade}}きゅう · もぎけんてい',
  ready: 'よういは いい？',
  nextPaper: 'つぎの しゅもくへ',
  paper: '{{problems}}もん・{{minutes}}ふん',
  flashPaper: '{{problems}}もん・こたえは {{seconds}}びょう いない',
  passAt: '{{score}}もん せいかいで ごうかく',
  handedIn: 'ていしゅつずみ',
  marksAtEnd: 'まるつけは さいごに するよ。',
  notYet: 'あと すこし',
  notYetDetail: 'まちがいを みて、やりなおして みよう。',
  interrupted: 'けんていは おしまいです',
  interruptedDetail: 'うけていない しゅもくが あるよ。こたえは のこっているよ。',
  timeUp: 'じかんに なりました',
  longBreak: 'ながい おやすみで ていしゅつ',
  paperPassed: 'ごうかく',
  line: '{{problem}}。あなたの こたえ {{given}}。{{mark}}。',
};
