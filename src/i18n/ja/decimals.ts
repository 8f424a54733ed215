import type { Catalogue } from '../catalogue';

export const decimals: Catalogue['decimals'] = {
  borrow: {
    why: 'このままでは ひけないね。',
    how: '{{loan}}を かりる。',
    label: 'かりる',
    name: '1を かりる ところ',
  },
  repay: {
    why: 'かりた 1が もどったね。',
    how: '{{loan}}を かえす。',
    label: 'かえす',
    name: '1を かえす ところ',
  },
};
