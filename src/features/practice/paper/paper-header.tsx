import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';

import { isWrittenOut } from '@/core/session/item';
import { frameOf, type Item } from '@/core/session/item';
import { subjectsOf } from '@/core/session/subjects';
import { useTranslation } from '@/i18n';
import { paperSubjectName, sourceName } from '@/i18n/source-names';
import { IconButton } from '@/ui/controls/button';
import { Header } from '@/ui/layout/header';
import { useLayout } from '@/ui/layout/use-layout';

import { Counter } from '../session/counter';
import { TimeLeft } from '../session/time-left';
import type { RunningSession } from '../session/use-session';
import { ProblemStrip } from './problem-strip';

const TALL_LIST_TERMS = 10;

function fillsAPhone(item: Item): boolean {
  const isTall = item.task.operands.length >= TALL_LIST_TERMS;
  return isWrittenOut(item) || (isTall && frameOf(item) !== undefined);
}

/** Over a paper that is worked in any order: its clock, and its strip or the button to unfold it. */
export function PaperHeader(running: RunningSession): ReactElement {
  const { t } = useTranslation();
  const { isShort, isTablet, isLandscape } = useLayout();
  const { actor, view } = running;
  const { source, items, policy } = view.plan;
  const isOnScreen = !policy.isOnPaper;
  const isFolded = isShort || (!isTablet && items.some(fillsAPhone));
  const mode = subjectsOf(view.plan).findLast(({ first }) => first <= view.index)?.mode;
  const isNarrow = isOnScreen && !isTablet && !isLandscape;
  return (
    <>
      <Header
        exit="quit"
        title={mode && isNarrow ? paperSubjectName(t, mode) : sourceName(t, source)}
        onExit={() => actor.send({ type: 'ASK_TO_QUIT' })}
      >
        {isOnScreen && <TimeLeft actor={actor} />}
        {(isOnScreen || view.pensDown) && <Counter {...view} />}
        {isOnScreen && isFolded && (
          <IconButton
            testID="unfold-strip"
            icon={LayoutGrid}
            color="accent"
            label={t('exam.strip.title')}
            onPress={() => actor.send({ type: 'ASK', about: 'strip' })}
          />
        )}
      </Header>
      {isOnScreen && !isFolded && <ProblemStrip {...running} />}
    </>
  );
}
