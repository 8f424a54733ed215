import type { Catalogue } from '../catalogue';

export const settings: Catalogue['settings'] = {
  title: '設定',
  vibration: '振動',
  sound: '音',
  language: '言語',
  languages: {
    device: '端末と同じ',
    en: 'English',
    ja: '日本語',
  },
  restore: '購入を復元',
  forParents: '保護者向け',
  recordsStay:
    '記録はこの端末だけに保存されます。バックアップされないため、端末の紛失やアプリの削除で記録も失われます。',
  about: {
    title: 'このアプリについて',
    privacy: {
      title: 'プライバシー',
      body: 'アカウント・広告・利用解析はありません。名前や練習の記録が外部に送られることはありません。アプリストアで購入した場合、購入について知るのはそのストアだけです。',
    },
    records: {
      title: '記録について',
    },
    terms: {
      title: '利用規約',
      body: '本アプリと印刷物は、家庭や教室での練習にお使いいただけます。現状のまま提供され、検定の結果を保証するものではありません。ストアでの定期購入は解約するまで更新され、返金は各ストアの規約に従います。',
    },
    grades: {
      title: '級は公式のものではありません',
      body: '級と問題は珠算検定を参考にした練習用のものです。検定団体とは関係がなく、合格しても資格にはなりません。',
    },
    credits: {
      title: 'クレジット',
      body: '書体は M PLUS 1p（SIL Open Font License）、アイコンは Lucide（ISC License）です。',
    },
  },
};
