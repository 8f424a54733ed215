import type { Catalogue } from '../catalogue';

export const pro: Catalogue['pro'] = {
  gate: {
    title: '保護者の方へ',
    ask: '次の数を算用数字で入力してください',
    field: '数字',
    wrong: '違います。新しい数をどうぞ。',
    submit: '進む',
  },
  title: 'Pro',
  pitch: '6級から1級までを解放',
  benefits: {
    grades: '6級〜1級のすべての練習・模擬検定・プリント',
    flash: 'フラッシュ暗算は十段まで、速さも自由',
    family: 'この端末のお子さま全員に。広告もアカウントもありません',
  },
  plans: 'プラン',
  monthly: '月額',
  yearly: '年額',
  billed: {
    monthly: '{{price}}／月',
    yearly: '{{price}}／年',
  },
  trial: '1週間無料',
  buy: '購入する',
  restore: '購入を復元',
  noPlans: 'プランを読み込めませんでした。',
  forbidden:
    'この端末では購入が制限されています。購入や復元をするには、スクリーンタイムでアプリ内課金を一時的に許可してください。再び制限してもProは使えます。',
  links: {
    manage: 'プランの管理・解約',
    terms: '利用規約',
    privacy: 'プライバシーポリシー',
    noBrowser: 'この端末ではページを開けませんでした。アドレス：{{url}}',
    noStore: 'ストアを開けませんでした。プランはストアのアカウント設定で確認できます。',
  },
  terms: {
    local:
      'このバージョンでは料金はかかりません。購入すると、プランまたは無料期間が終わるまでこの端末でProが使えます。自動更新はありません。',
    store:
      '料金は購入時（無料期間がある場合はその終了時）にストアのアカウントに請求されます。期間終了の24時間前までにストアの設定で解約しない限り、同じ料金で自動更新されます。無料期間は1回限りです。',
  },
  rehearse: '開発用：{{name}}',
  status: {
    busy: '少々お待ちください…',
    slow: 'ストアの応答を待っています。応答がありしだいProが使えます。',
    pending: '承認待ちです',
    failed: '購入を完了できませんでした。しばらくしてからもう一度お試しください。',
    nothingToRestore: '復元できる購入は見つかりませんでした。',
  },
  active: 'Proは有効です',
  inactive: '無料版：10級〜7級',
  until: '現在の期間は{{date}}まで',
  shared: 'ファミリー共有で利用中',
  done: '完了',
};
