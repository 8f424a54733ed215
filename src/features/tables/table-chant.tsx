import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TABLES } from '@/core/tasks/course/facts';
import { chantIn, oneLine, useNarrator } from '@/features/course';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { termBox } from '@/ui/figures/term-list';
import { Card } from '@/ui/layout/card';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

/** One table to read, and to say along with the narrator, whose line is boxed. */
export function TableChant({ table }: { table: number }): ReactElement {
  const { t, language } = useTranslation();
  const palette = usePalette();
  const narrate = useNarrator();
  const lines = TABLES.map((right) => `${table} × ${right} = ${table * right}`);
  const [said, setSaid] = useState<string>();
  const stopper = useRef<AbortController>(undefined);
  useEffect(() => () => stopper.current?.abort(), []);

  async function recite(): Promise<void> {
    stopper.current = new AbortController();
    for (const line of lines) {
      setSaid(line);
      if (!(await narrate?.(oneLine(line), stopper.current.signal))) break;
    }
    setSaid(undefined);
  }

  return (
    <>
      {narrate && (
        <Button
          testID="chant"
          kind="secondary"
          icon={said ? Square : Volume2}
          label={t(said ? 'flash.stop' : 'tables.listen')}
          onPress={() => (said ? stopper.current?.abort() : void recite())}
        />
      )}
      <Card style={styles.card}>
        {lines.map((line) => (
          <View
            key={line}
            testID="table-line"
            style={[styles.line, line === said && termBox(palette)]}
          >
            <Text variant="heading">{line}</Text>
            <Text variant="caption" color="accent">
              {chantIn(line, language)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
