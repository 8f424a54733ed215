import { useState, type ReactElement } from 'react';

import { readTyped } from '@/core/session/marking';
import { useTranslation } from '@/i18n';
import { NumberField } from '@/ui/controls/number-field';
import { useNumberEntry, type NumberEntry } from '@/ui/controls/use-number-entry';

import { useSubmitWhenDue, type WorkProps } from './work';

interface TypedAnswer {
  readonly entry: NumberEntry;
  readonly field: ReactElement;
  readonly check: () => void;
}

export function useTypedAnswer({ phase, onSubmit }: WorkProps): TypedAnswer {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const entry = useNumberEntry(text, setText);

  function submit(value: string | undefined): void {
    onSubmit({ reading: value === undefined ? null : readTyped(Number(value)), trace: null });
  }
  useSubmitWhenDue(phase, () => submit(entry.read()));

  function check(): void {
    const value = entry.read();
    if (value !== undefined) submit(value);
  }

  return {
    entry,
    field: (
      <NumberField
        testID="answer-input"
        label={t('practice.answerField')}
        entry={entry}
        onSubmit={check}
      />
    ),
    check,
  };
}
