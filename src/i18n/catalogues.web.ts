import { untilLoaded } from '@/platform/until-loaded.web';

import type { Catalogue, Language } from './catalogue';

/** Home waits only for the language that it shows. */
export const bundled = {};

const SCRIPTS: Record<Language, () => Promise<Catalogue>> = {
  en: () => import('./en'),
  ja: () => import('./ja'),
};

export function fetchCatalogue(language: Language): Promise<Catalogue> {
  return untilLoaded(SCRIPTS[language]);
}
