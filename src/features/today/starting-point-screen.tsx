import { useState, type ReactElement } from 'react';

import { stopInHand } from '@/core/planners/course/place';
import { startAt, stopAimedAt } from '@/core/planners/course/start';
import { keyOf, stonesOf, type Stone } from '@/core/planners/course/stones';
import { ParentalGate } from '@/features/gate';
import { useNamedLearners } from '@/features/learners';
import { useTranslation } from '@/i18n';
import { useIsPro } from '@/purchases';
import { useCoursePlace, useLearner, useSetStart } from '@/records';
import { Choices } from '@/ui/controls/choices';
import { Header } from '@/ui/layout/header';
import { ScrollScreen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/theme/text';

export function StartingPointScreen(): ReactElement {
  const { t } = useTranslation();
  const learners = useNamedLearners();
  const [learnerId, setLearnerId] = useState(useLearner().id);
  return (
    <ParentalGate>
      <ScrollScreen header={<Header title={t('startingPoint.title')} />}>
        <Text color="inkSoft">{t('startingPoint.about')}</Text>
        {learners.length > 1 && (
          <Choices
            label={t('startingPoint.learner')}
            options={learners.map(({ learner, name }) => ({ value: learner.id, label: name }))}
            value={learnerId}
            onChange={setLearnerId}
          />
        )}
        <Stops learnerId={learnerId} />
      </ScrollScreen>
    </ParentalGate>
  );
}

function Stops({ learnerId }: { learnerId: string }): ReactElement[] | null {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const place = useCoursePlace(learnerId);
  const setStart = useSetStart(learnerId);
  if (!place) return null;

  const open = stonesOf(place, isPro).filter(({ isLocked }) => !isLocked);
  const grades = t('startingPoint.grades');
  const headingOf = (stone: Stone): string =>
    stone.kind === 'unit' ? t(`course.stages.${stone.unit.stage}`) : grades;
  const headings = new Set([grades, ...open.map(headingOf)]);

  function moveTo(key: string): void {
    const stone = open.find((one) => keyOf(one) === key);
    if (place && stone) void setStart(startAt(stone, place));
  }

  return [...headings].map((heading) => (
    <Section key={heading} title={heading}>
      <Choices
        label={heading}
        options={open
          .filter((stone) => headingOf(stone) === heading)
          .map((stone) => ({
            value: keyOf(stone),
            label:
              stone.kind === 'unit'
                ? t(`course.units.${stone.unit.id}`)
                : t('common.grade', { grade: stone.grade }),
            testID: `start-${keyOf(stone)}`,
          }))}
        value={keyOf(heading === grades ? stopAimedAt(place, isPro) : stopInHand(place, isPro))}
        onChange={moveTo}
      />
    </Section>
  ));
}
