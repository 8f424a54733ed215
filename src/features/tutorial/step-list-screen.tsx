import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AbacusPicture } from '@/abacus/abacus-picture';
import { TUTORIAL_STEPS, type TutorialStep } from '@/core/syllabus/tutorial';
import { useTranslation } from '@/i18n';
import { useLearner } from '@/records';
import { Companion } from '@/ui/art/companion';
import { Emblem } from '@/ui/art/emblem';
import { IconDisc } from '@/ui/art/icon-disc';
import { Header } from '@/ui/layout/header';
import { LinkRow } from '@/ui/controls/link-row';
import { ROW, RowWords } from '@/ui/layout/row';
import { ScrollScreen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Tappable } from '@/ui/controls/tappable';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { COLUMN_WIDTH, space } from '@/ui/theme/tokens';

import { stepWords } from './words';

export function StepListScreen(): ReactElement {
  const { t } = useTranslation();
  const isFinished = useLearner().lastTutorialStep === TUTORIAL_STEPS.length;
  return (
    <ScrollScreen maxWidth={1.4 * COLUMN_WIDTH} header={<Header title={t('home.tutorial')} />}>
      {isFinished && (
        <LinkRow
          testID="to-drills"
          icon={Target}
          label={t('tutorial.finished')}
          detail={t('tutorial.finishedDetail')}
          onPress={() => router.navigate('/drills')}
        />
      )}
      <View style={styles.steps}>
        {TUTORIAL_STEPS.map((step) => (
          <StepRow key={step.index} step={step} />
        ))}
      </View>
      <Section title={t('coach.lessons.title')}>
        <LinkRow
          testID="tables"
          picture={<IconDisc icon={Grid3x3} size={48} />}
          label={t('course.stages.tables')}
          onPress={() => router.navigate('/tables')}
        />
        <LinkRow
          testID="lesson-mul"
          picture={<Emblem name="mul" size={48} />}
          label={t('coach.lessons.mul')}
          onPress={() => router.navigate('/lesson/mul')}
        />
        <LinkRow
          testID="lesson-div"
          picture={<Emblem name="div" size={48} />}
          label={t('coach.lessons.div')}
          onPress={() => router.navigate('/lesson/div')}
        />
      </Section>
    </ScrollScreen>
  );
}

const LOOKS = {
  ticked: { tone: 'card', color: 'ink' },
  next: { tone: 'primary', color: 'onPrimary' },
  locked: { tone: 'sunken', color: 'inkSoft' },
} as const;

function statusOf(stepsAhead: number): keyof typeof LOOKS {
  if (stepsAhead === 1) return 'next';
  return stepsAhead < 1 ? 'ticked' : 'locked';
}

function StepRow({ step }: { step: TutorialStep }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { lastTutorialStep, picture } = useLearner();
  const ahead = step.index - lastTutorialStep;
  const { title, task } = stepWords(t, step);
  const status = statusOf(ahead);
  const look = LOOKS[status];
  const wording = `${step.index} ${title}, ${task}`;
  return (
    <Tappable
      testID={`step-${step.index}`}
      tone={look.tone}
      label={status === 'next' ? wording : t(`tutorial.${status}`, { title: wording })}
      disabled={ahead > 1}
      onPress={() => router.navigate(`/tutorial/${step.index}`)}
      style={[ROW, styles.step]}
    >
      <Text variant="title" color={look.color} centered style={styles.number}>
        {step.index}
      </Text>
      <AbacusPicture value={step.targetValue} rodCount={2} width={30} />
      <RowWords label={title} detail={task} color={look.color} />
      {ahead < 1 && <IconDisc icon={Check} tint="vermilion" />}
      {ahead === 1 && <Companion animal={picture} size={68} />}
      {ahead > 1 && <LockKeyhole aria-hidden color={palette.inkSoft} size={18} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // Two abreast where there is room, so that a tablet shows the whole path.
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  step: { flexBasis: 340, flexGrow: 1, flexShrink: 1, paddingVertical: space.sm },
  number: { minWidth: 36 },
});
