import type { Catalogue } from '../catalogue';

export const startingPoint: Catalogue['startingPoint'] = {
  title: 'スタート地点',
  detail: '「きょう」の練習をどこから続けるか',
  about:
    '選んだところから「きょう」の練習を続けます。それより前は習得済みとして扱い、そこから先を順に教えます。スタンプと合格の記録は残ります。',
  learner: 'お子さま',
  grades: '級から選ぶ',
};
