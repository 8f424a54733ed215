import type { Catalogue } from '../catalogue';

export const print: Catalogue['print'] = {
  worksheets: '練習プリント',
  grade: '級',
  subject: '種目',
  paper: '用紙',
  sizes: {
    A4: 'A4',
    Letter: 'レター',
  },
  print: '印刷・保存',
  hint: '毎回ちがう問題が出ます。両面印刷でも答えが別の紙になるよう、白紙を1ページはさみます。',
  failed: '印刷を開始できませんでした。もう一度お試しください。',
  name: 'なまえ',
  date: 'ひづけ',
  score: 'とくてん',
  answers: 'こたえ',
  certificate: {
    title: '練習合格証',
    open: '合格証を印刷',
    awardedTo: '受賞者',
    body: '次の模擬検定に合格したことを証します',
    notOfficial: 'これは練習用の合格証です。検定団体が発行する公式のものではありません。',
  },
};
