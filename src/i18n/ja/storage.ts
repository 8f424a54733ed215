import type { Catalogue } from '../catalogue';

export const storage: Catalogue['storage'] = {
  unsaved: 'まだ保存できていません。空き容量をご確認ください。再試行中…',
  full: '空き容量がありません。 早めに空けてください。',
  salvaging: 'きろくを とりだしています',
  migrating: 'きろくを あたらしく しています',
  pleaseWait: 'すこし まってね。とちゅうで とじても、きろくは きえません。',
  elsewhere: {
    title: '別のタブで開いています',
    message: 'ほかのタブまたはウィンドウを閉じると、ここで続けられます。',
  },
  damaged: {
    title: '記録を読み込めません',
    message:
      '記録ファイルが壊れています。読み取れる記録はすべて、新しいファイルに移せます。古いファイルは端末に残ります。',
  },
  newer: {
    title: '新しいバージョンの記録です',
    message:
      '記録は変更していません。アプリを更新して開くか、古いファイルを残したまま新しい記録を始められます。',
  },
  unavailable: {
    title: '記録を開けませんでした',
    message:
      '記録は変更していません。端末の空き容量をご確認ください。ブラウザでは、通常のウィンドウと https のアドレスをお使いください。',
  },
  salvage: '読める記録を取り出す',
  noNewFile: '新しいファイルを作れませんでした。空き容量を確認して、もう一度お試しください。',
  saved: {
    all: { title: 'すべて 取り出せました', message: '失われた記録はありません。' },
    some: {
      title: '次の記録を 取り出せました',
      message:
        'これ以外の記録は、 読み取れませんでした。 「設定」で、 お名前などを ご確認ください。',
    },
    none: { title: '練習の記録は 取り出せませんでした', message: '新しい記録を始めます。' },
    learners: 'お子さま',
    answers: '解答',
    passes: '合格',
  },
  goOn: '続ける',
  startAfresh: '新しい記録を始める',
  afreshWarning: '全員の古い記録を使わず、最初から始めます。古いファイルは端末に残ります。',
  late: {
    title: 'よみこんでいます',
    message: 'すこし まってね。よみこめたら、すぐに ひらきます。',
  },
  crash: {
    title: 'うまく いきませんでした',
    message: 'ここまでの こたえは のこっています。',
  },
};
