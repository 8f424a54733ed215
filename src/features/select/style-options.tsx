import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Cloud from 'lucide-react-native/icons/cloud';
import Columns from 'lucide-react-native/icons/columns-4';
import Pointer from 'lucide-react-native/icons/pointer';
import Rods from 'lucide-react-native/icons/sliders-vertical';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Volume from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { canPassGrade } from '@/core/planners/graded';
import { stylesOf } from '@/core/planners/wish';
import type { Style } from '@/core/session/source';
import { disciplineOf, type Mode } from '@/core/syllabus/grades';
import { ReadAloudOptions } from '@/features/read-aloud';
import { useTranslation } from '@/i18n';
import { Choices } from '@/ui/controls/choices';
import { Tappable } from '@/ui/controls/tappable';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

const ICONS: Record<Style | 'in-head', LucideIcon> = {
  plain: Smartphone,
  guided: Pointer,
  'own-soroban': Rods,
  'read-aloud': Volume,
  'in-head': Cloud,
  faint: CircleDashed,
  touch: Pointer,
  frame: Columns,
};

interface StyleOptionsProps {
  mode: Mode;
  style: Style;
  onChange: (style: Style) => void;
}

/** One row that says how the mode will be worked, and unfolds the other ways. */
export function StyleOptions({ mode, style, onChange }: StyleOptionsProps): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isOpen, setOpen] = useState(false);
  const options = stylesOf(mode).map((value) => {
    const way: keyof typeof ICONS =
      value === 'plain' && disciplineOf(mode) === 'mental' ? 'in-head' : value;
    return { value, label: t(`common.style.${way}`), icon: ICONS[way], testID: `style-${value}` };
  });
  const chosen = options.find(({ value }) => value === style);
  if (!chosen || options.length === 1) return null;
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  const warning = !canPassGrade(style) && t('home.select.cannotPass');
  const note = style === 'own-soroban' ? t('home.select.ownSoroban') : warning;
  return (
    <>
      <Tappable
        testID="how"
        tone="sunken"
        aria-expanded={isOpen}
        label={[t('home.select.how') + chosen.label, note].filter(Boolean).join(', ')}
        onPress={() => setOpen(!isOpen)}
        style={styles.row}
      >
        <chosen.icon aria-hidden color={palette.accent} size={24} />
        <View style={styles.words}>
          <Text color="inkSoft">
            {t('home.select.how')}
            <Text variant="label">{chosen.label}</Text>
          </Text>
          {note && (
            <Text variant="caption" color={warning ? 'vermilion' : 'inkSoft'}>
              {note}
            </Text>
          )}
        </View>
        <Chevron aria-hidden color={palette.inkSoft} size={22} />
      </Tappable>
      {isOpen && (
        <Choices
          paired
          label={t('home.select.how')}
          options={options}
          value={style}
          onChange={(value) => {
            onChange(value);
            setOpen(false);
          }}
        />
      )}
      {style === 'read-aloud' && <ReadAloudOptions />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 3,
  },
  words: { flex: 1 },
});
