import { shallowEqual, useSelector } from '@xstate/react';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { subjectsOf } from '@/core/session/subjects';
import type { Mode } from '@/core/syllabus/grades';
import { useTranslation } from '@/i18n';
import { paperSubjectName } from '@/i18n/source-names';
import { Emblem } from '@/ui/art/emblem';
import { MODE_EMBLEMS } from '@/ui/art/emblems';
import { Tappable } from '@/ui/controls/tappable';
import { termBox } from '@/ui/figures/term-list';
import { Card } from '@/ui/layout/card';
import { FollowingScroll } from '@/ui/layout/following-scroll';
import { useBySize } from '@/ui/layout/use-layout';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space, TOUCH_SIZE } from '@/ui/theme/tokens';

import type { SessionActor, SessionSnapshot } from '../session/session-machine';
import type { RunningSession } from '../session/use-session';

function textsOf({ context: { session } }: SessionSnapshot): string[] {
  return session.plan.items.map((_, index) => session.works[index]?.typed ?? '');
}

/** All that has been typed, numbered as on the paper. A tap on a line opens it again. */
export function TypedAnswers({ actor, view }: RunningSession): ReactElement {
  const texts = useSelector(actor, textsOf, shallowEqual);
  return (
    <Card style={styles.card}>
      <FollowingScroll at={view.index} pitch={TOUCH_SIZE} style={styles.lines}>
        {subjectsOf(view.plan).flatMap(({ mode, first, count }) =>
          texts.slice(first, first + count).map((text, at) => {
            const index = first + at;
            const line = { actor, index, text, number: at + 1, isInHand: index === view.index };
            return mode && <Line key={index} mode={mode} {...line} />;
          }),
        )}
      </FollowingScroll>
    </Card>
  );
}

interface LineProps {
  actor: SessionActor;
  mode: Mode;
  index: number;
  number: number;
  text: string;
  isInHand: boolean;
}

const Line = memo(function Line({
  actor,
  mode,
  index,
  number,
  text,
  isInHand,
}: LineProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const size = useBySize({ short: 16, phone: 20, tablet: 24 });
  return (
    <Tappable
      testID={`strip-${index + 1}`}
      tone="bare"
      label={`${paperSubjectName(t, mode)} ${number}: ${text || t('practice.noAnswer')}`}
      onPress={() => actor.send({ type: 'GO_TO', index })}
      style={[styles.line, isInHand && termBox(palette)]}
    >
      <Emblem name={MODE_EMBLEMS[mode]} size={1.5 * size} />
      <Text variant="label" color="inkSoft" size={size}>
        {number}
      </Text>
      <Text variant="label" size={size} numberOfLines={1} style={styles.answer}>
        {text}
      </Text>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: TOUCH_SIZE + 2 * space.xs },
  lines: { position: 'absolute', inset: space.xs },
  line: {
    height: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
  answer: { flex: 1, textAlign: 'right' },
});
