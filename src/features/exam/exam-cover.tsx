import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';

import type { WishFor } from '@/core/planners/wish';
import { isComplete } from '@/core/session/score';
import { papersOf } from '@/core/syllabus/examinations';
import { QuitDialog, type CoverProps } from '@/features/practice';
import { useTranslation } from '@/i18n';
import { paperNumber } from '@/records';
import { Landscape } from '@/ui/art/landscape';
import { Button, type ButtonProps } from '@/ui/controls/button';
import { Header } from '@/ui/layout/header';
import { ScrollScreen } from '@/ui/layout/screen';
import { useLayout } from '@/ui/layout/use-layout';
import { useAskBeforeLeaving } from '@/ui/navigation/use-ask-before-leaving';
import { Text } from '@/ui/theme/text';
import { radius } from '@/ui/theme/tokens';

import { CoverOptions } from './cover-options';
import { PaperCard } from './paper-card';
import { useCoverChoices } from './use-cover-choices';

const SCENERY = {
  flexGrow: 1,
  minHeight: 96,
  borderRadius: radius.xl,
  overflow: 'hidden',
} as const;

interface ExamCoverProps extends CoverProps {
  exam: WishFor<'exam'>;
  /** Has the start of a printed paper called. */
  onCall: () => void;
}

/** The breath before each paper. The clock does not run here. */
export function ExamCover({ exam, chain, onStart, onCall, onLeave }: ExamCoverProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const handedIn = chain.sessions.filter(isComplete).length;
  const choices = useCoverChoices(exam, handedIn > 0);
  const [isAsking, setAsking] = useState(false);
  useAskBeforeLeaving(handedIn > 0, () => setAsking(true));

  function mainAction(): ButtonProps {
    const { where, chosen, takeUp, print } = choices;
    const start = { testID: 'start-paper', label: t('common.start') };
    if (exam.printout) return { ...start, onPress: onCall };
    if (where === 'screen') return { ...start, onPress: onStart };
    if (!chosen)
      return {
        testID: 'print-paper',
        icon: Printer,
        label: t('exam.onPaper.print'),
        onPress: print,
      };
    if (chosen.isBegun)
      return { ...start, label: t('exam.onPaper.goOn'), onPress: () => takeUp(chosen) };
    return {
      ...start,
      onPress() {
        onCall();
        takeUp(chosen);
      },
    };
  }

  return (
    <ScrollScreen
      header={<Header exit="quit" title={t('exam.title', exam)} />}
      footer={<Button {...mainAction()} />}
    >
      {handedIn > 0 && (
        <Text variant="title" color="accent" centered>
          {t('exam.nextPaper')}
        </Text>
      )}
      {exam.printout ? (
        <Text variant="heading" centered>
          {t('exam.onPaper.number', { number: paperNumber(exam.printout) })}
        </Text>
      ) : (
        exam.discipline !== 'flash' && <CoverOptions syllabus={exam.syllabus} choices={choices} />
      )}
      {papersOf(exam).map((paper, index) => (
        <PaperCard
          key={index}
          exam={exam}
          paper={paper}
          isHandedIn={index < handedIn}
          offersPractice={handedIn === 0}
        />
      ))}
      <Text variant="caption" color="inkSoft" centered>
        {`${t('exam.marksAtEnd')}\n${t('exam.modelledOn', { body: t(`exam.syllabus.${exam.syllabus}`) })}`}
      </Text>
      {!isShort && <Landscape view="country" style={SCENERY} />}
      {isAsking && <QuitDialog onStay={() => setAsking(false)} onQuit={onLeave} />}
    </ScrollScreen>
  );
}
