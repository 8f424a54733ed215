import type { Catalogue } from '../catalogue';

export const storage: Catalogue['storage'] = {
  unsaved: 'まだ保存できていません。空き容量をご確認ください。再試行中…',
  migrating: 'きろくを あたらしく しています',
  pleaseWait: 'すこし まってね。とちゅうで とじても、きろくは きえません。',
  elsewhere: {
    title: '別のタブで開いています',
    message: 'ほかのタブまたはウィンドウを閉じると、ここで続けられます。',
  },
  damaged: {
    title: '記録を読み込めません',
    message:
      '記録ファイルが壊れています。ファイルは変更していません。もう一度試すか、古いファイルを残したまま新しい記録を始められます。',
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
  startAfresh: '新しい記録を始める',
  afreshWarning: '全員の古い記録を使わず、最初から始めます。古いファイルは端末に残ります。',
  crash: {
    title: 'うまく いきませんでした',
    message: 'ここまでの こたえは のこっています。',
  },
};
