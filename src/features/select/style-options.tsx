import type { ReactElement } from 'react';

import { FADES } from '@/core/session/item';
import { type Style } from '@/core/session/source';
import { stylesOf } from '@/core/planners/wish';
import { disciplineOf, type Mode } from '@/core/syllabus/grades';
import { ReadAloudOptions } from '@/features/read-aloud';
import { useTranslation } from '@/i18n';
import { Choices } from '@/ui/controls/choices';
import { SwitchRow } from '@/ui/controls/switch-row';
import { Text } from '@/ui/theme/text';

const SWITCHES = ['guided', 'own-soroban', 'read-aloud'] as const;

interface StyleOptionsProps {
  mode: Mode;
  style: Style;
  onChange: (style: Style) => void;
}

/** The other ways to work a mode. One at most is on. */
export function StyleOptions({ mode, style, onChange }: StyleOptionsProps): ReactElement {
  const { t } = useTranslation();
  if (disciplineOf(mode) === 'mental') {
    return (
      <>
        <Text variant="caption" color="inkSoft">
          {t('home.select.beads')}
        </Text>
        <Choices<Style>
          paired
          label={t('home.select.beads')}
          value={style}
          onChange={onChange}
          options={[
            { value: 'plain', label: t('home.select.noBeads'), testID: 'style-plain' },
            ...FADES.map((fade) => ({
              value: fade,
              label: t(`common.style.${fade}`),
              testID: `style-${fade}`,
            })),
          ]}
        />
      </>
    );
  }
  return (
    <>
      {SWITCHES.filter((option) => stylesOf(mode).includes(option)).map((option) => (
        <SwitchRow
          key={option}
          testID={`style-${option}`}
          label={t(`common.style.${option}`)}
          detail={t(`home.select.${option}`)}
          value={style === option}
          onChange={(isOn) => onChange(isOn ? option : 'plain')}
        />
      ))}
      {style === 'read-aloud' && <ReadAloudOptions />}
    </>
  );
}
