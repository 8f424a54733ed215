import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Line } from '@/core/coach/follow/lines';
import type { SheetRow } from '@/core/coach/sheet';
import { digitAt, writeNumber } from '@/core/number/digits';
import { useTranslation } from '@/i18n';
import { FIGURE_EM, widthInFigures } from '@/ui/figures/fit-figures';
import { termBox } from '@/ui/figures/term-list';
import { Fitted } from '@/ui/layout/fitted';
import { useBySize } from '@/ui/layout/use-layout';
import type { Size } from '@/ui/layout/use-size';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { radius, washOf } from '@/ui/theme/tokens';

import { PointedNumber } from './pointed-number';
import { entryLabel } from './remarks';

/** In dp. Rows that would have to be lower than this scroll, with the slip in view. */
const LOWEST_ROW = 14;
const SCROLLED_ROW = { short: 19, phone: 27, tablet: 36 };
// In ems.
const ROW_HEIGHT = { least: 1.22, most: 2 };
const MARK_WIDTH = 1.3;
const PADDING = 0.25;
/** The width of a column's heading, in its own ems. */
const HEADING_WIDTH = 5.2;

interface OwnTotalsProps {
  rows: readonly SheetRow[];
  /** The line that the coach is speaking of. */
  line: Line | undefined;
}

/** The child's own running totals, each marked from the one before, beside what they should be. */
export function OwnTotals(props: OwnTotalsProps): ReactElement {
  return <Fitted style={styles.fill}>{(box) => <Table {...props} box={box} />}</Fitted>;
}

/** The size of the type, the height of a row and the widths of its cells, in dp. */
type Measures = Record<'size' | 'noteSize' | 'height' | 'label' | 'total' | 'shouldBe', number>;

function Table({ rows, line, box }: OwnTotalsProps & { box: Size }): ReactElement {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const noteSize = useBySize({ short: 10, phone: 12, tablet: 14 });
  const maxSize = useBySize({ short: 22, phone: 28, tablet: 38 });
  const scrolledRow = useBySize(SCROLLED_ROW);

  const emsOf = (texts: string[]): number => widthInFigures(texts) * FIGURE_EM + 2 * PADDING;
  const label = emsOf(rows.map(({ entry }) => entryLabel(t, entry)));
  const total = emsOf(rows.map((row) => writeNumber(row.total ?? '0')));
  const shouldBe = emsOf(
    rows.map((row) => (row.mark === 'wrong' ? writeNumber(row.line.expected) : '')),
  );
  const headingWidth = HEADING_WIDTH * noteSize;
  const room = box.height - Math.round(noteSize * 1.4);
  const tallest = room / rows.length < LOWEST_ROW ? scrolledRow : room / rows.length;
  const size = Math.floor(
    Math.min(
      maxSize,
      tallest / ROW_HEIGHT.least,
      box.width / (label + total + MARK_WIDTH + shouldBe),
      (box.width - headingWidth) / (label + total + MARK_WIDTH),
    ),
  );
  const height = Math.min(tallest, size * ROW_HEIGHT.most);
  const measures = {
    size,
    noteSize,
    height,
    label: label * size,
    total: total * size,
    shouldBe: Math.max(shouldBe * size, headingWidth),
  };

  const middle = (rows.findLastIndex((row) => row.line === line) + 0.5) * height;
  useLayoutEffect(() => {
    scroller.current?.scrollTo({ y: Math.max(0, middle - room / 2), animated: false });
  }, [middle, room]);

  const heading = (text: string, width: number): ReactElement => (
    <View style={[styles.centred, { width }]}>
      <Text
        variant="caption"
        color="inkSoft"
        size={noteSize}
        centered
        style={{ width: 2 * headingWidth }}
      >
        {text}
      </Text>
    </View>
  );
  const isList = rows[0]?.entry.purpose.kind === 'term';
  return (
    <View testID="own-totals" style={styles.table}>
      <View aria-hidden style={styles.row}>
        {heading(t(isList ? 'coach.sheet.list' : 'coach.sheet.step'), measures.label)}
        {heading(
          t(isList ? 'coach.sheet.yourTotal' : 'coach.sheet.yourBeads'),
          measures.total + MARK_WIDTH * size,
        )}
        {heading(t('coach.sheet.shouldBe'), measures.shouldBe)}
      </View>
      <ScrollView
        ref={scroller}
        tabIndex={height * rows.length > room + 1 ? 0 : undefined}
        style={{ maxHeight: room }}
      >
        <View role="list">
          {rows.map((row, index) => (
            <Row key={index} row={row} isSpokenOf={row.line === line} measures={measures} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

function Row({
  row: { entry, line, total, mark, blames },
  isSpokenOf,
  measures,
}: {
  row: SheetRow;
  isSpokenOf: boolean;
  measures: Measures;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { size, height } = measures;
  const label = entryLabel(t, entry);
  const expected = writeNumber(line.expected);
  const cell = { paddingHorizontal: size * PADDING };
  const verdict = mark && t(`coach.sheet.said.${mark}`, { expected });
  return (
    <View
      accessible
      role="listitem"
      aria-label={[label, total && writeNumber(total), verdict].filter(Boolean).join(', ')}
      style={[styles.row, { height }, isSpokenOf && { backgroundColor: washOf(palette.kaki) }]}
    >
      <View
        testID={blames === undefined ? undefined : `slip-at-${blames + 1}`}
        style={[
          styles.cell,
          cell,
          { minWidth: measures.label },
          mark === 'wrong' && line.entries.length === 1 && termBox(palette, true),
        ]}
      >
        <Text variant="figure" size={size}>
          {label}
        </Text>
      </View>
      <View style={styles.marked}>
        <View style={[styles.cell, cell, { minWidth: measures.total }]}>
          <Text testID={total && 'own-total'} variant="figure" color="inkSoft" size={size}>
            {total && (
              <PointedNumber
                value={total}
                size={size}
                isPointed={(place) =>
                  isSpokenOf && digitAt(total, place) !== digitAt(line.expected, place)
                }
              />
            )}
          </Text>
        </View>
        <View style={[styles.centred, { width: size * MARK_WIDTH }]}>
          {mark === 'wrong' && (
            <CircleX aria-hidden size={size * 1.15} color={palette.card} fill={palette.inkSoft} />
          )}
          {mark && mark !== 'wrong' && (
            <CircleCheck aria-hidden size={size} color={palette.vermilion} />
          )}
        </View>
      </View>
      <View style={[styles.centred, { width: measures.shouldBe }]}>
        {mark === 'wrong' && (
          <View style={[cell, termBox(palette, true), { backgroundColor: palette.card }]}>
            <Text testID="should-be" variant="figure" color="vermilion" size={size}>
              {expected}
            </Text>
          </View>
        )}
        {mark === 'followsOn' && (
          <Text variant="caption" color="inkSoft" size={measures.noteSize} numberOfLines={1}>
            {t('coach.sheet.followsOn')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  table: { alignSelf: 'stretch', overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: radius.sm,
  },
  marked: { flexDirection: 'row', alignItems: 'center' },
  cell: { alignItems: 'flex-end' },
  centred: { alignItems: 'center' },
});
