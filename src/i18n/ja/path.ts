import type { Catalogue } from '../catalogue';

export const path: Catalogue['path'] = {
  stoneIs: {
    here: '{{name}}：いま ここ',
    ahead: '{{name}}：これから',
    skipped: '{{name}}：スタートより まえ',
    passed: '{{name}}：できた',
    learnt: '{{name}}：おぼえた',
    locked: '{{name}}：かぎが かかって います',
  },
};
