import { useState } from 'react';

import { preferencesSchema } from '@/core/planners/preferences';
import { stylesOf } from '@/core/planners/wish';
import type { Style } from '@/core/session/source';
import { disciplineOf, type Mode } from '@/core/syllabus/grades';
import { usePreferences } from '@/records';

/** The way to work a mode, which begins as the learner last left it. */
export function useStyle(mode: Mode): [Style, (style: Style) => void] {
  const [preferences, prefer] = usePreferences();
  const name = disciplineOf(mode) === 'abacus' ? 'abacusStyle' : 'mentalStyle';
  const [wished, setWished] = useState<Style>(preferences[name]);

  function choose(style: Style): void {
    setWished(style);
    prefer({ [name]: preferencesSchema.shape[name].parse(style) });
  }
  return [stylesOf(mode).includes(wished) ? wished : 'plain', choose];
}
