import type { Catalogue } from '../catalogue';

export const course: Catalogue['course'] = {
  stages: {
    numbers: 'かず',
    simple: 'かんたんな たしひき',
    five: '5の ともだち',
    ten: '10の ともだち',
    combined: '5と 10を いっしょに',
    across50: '50を またぐ',
    tables: 'くく',
    multiplying: 'かけざん',
    bigger: 'おおきな かず',
    dividing: 'わりざん',
    longer: 'ながい けいさん',
    longDivision: '2けたで わる',
    head: 'あんざん',
  },
  extra: 'きょうの おかわり',
  placement: 'ちからだめし',
  areYouNew: 'そろばんは はじめて？',
  beginner: 'はじめて',
  notNew: 'やったことが ある',
  endings: {
    stamped: 'きょうは おしまい！',
    placed: 'ここから はじめよう！',
    stopped: 'おかえり！',
  },
  goOn: 'つづける',
};
