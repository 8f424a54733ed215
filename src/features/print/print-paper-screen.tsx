import { useState, type ReactElement } from 'react';

import { seededRandom } from '@/core/number/random';
import { planPrinted } from '@/core/planners/printed';
import type { Exam } from '@/core/syllabus/examinations';
import { gradeNeedsPro } from '@/core/syllabus/grades';
import { Lock } from '@/features/practice';
import { useTranslation } from '@/i18n';
import { newId, newSeed } from '@/platform/ids';
import { localDateOf } from '@/platform/local-day';
import type { Printout } from '@/platform/printer';
import {
  dropPrintedPaper,
  savePrintedPaper,
  useLearner,
  useOpenRecords,
  useWaitingPapers,
  type PrintedPaper,
} from '@/records';
import { Button } from '@/ui/controls/button';
import { Choices } from '@/ui/controls/choices';
import { Section } from '@/ui/layout/section';
import { goBack } from '@/ui/navigation/navigation';
import { Text } from '@/ui/theme/text';

import type { Paper } from './html';
import { paperLabel } from './paper-label';
import { PrintPage } from './print-page';
import { sittingOf } from './sitting';

const NEW = 'new';

/** Prints a sitting, which then waits on the examination's cover. */
export function PrintPaperScreen({ exam }: { exam: Exam }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useOpenRecords();
  const learner = useLearner();
  const waiting = useWaitingPapers(exam);
  const [chosenId, choose] = useState(NEW);
  const chosen = waiting.find(({ id }) => id === chosenId);

  /** A paper that could not be stored could never be marked, so it is not printed. */
  async function storeNew(): Promise<PrintedPaper> {
    const printed = {
      ...exam,
      id: newId(),
      learnerId: learner.id,
      localDate: localDateOf(Date.now()),
      plans: planPrinted(exam, seededRandom(newSeed())),
    };
    choose(printed.id);
    await outbox.post((tx) => savePrintedPaper(tx, printed), ['practice']);
    if (outbox.state.getState().unsavedCount > 0) throw new Error('The paper was not stored');
    return printed;
  }

  async function compose(paper: Paper): Promise<Printout> {
    return sittingOf(t, chosen ?? (await storeNew()), paper);
  }

  return (
    <Lock needsPro={gradeNeedsPro(exam.grade)}>
      <PrintPage title={t('print.sitting.title')} compose={compose} onPrinted={goBack}>
        <Text variant="heading">
          {t('print.sitting.name', { body: t(`print.bodies.${exam.syllabus}`), grade: exam.grade })}
        </Text>
        <Text color="inkSoft">{t('print.sitting.hint')}</Text>
        {waiting.length > 0 && (
          <Section title={t('print.sitting.which')}>
            <Choices
              label={t('print.sitting.which')}
              options={[
                { value: NEW, label: t('print.sitting.new'), testID: 'new-paper' },
                ...waiting.map((paper) => ({
                  value: paper.id,
                  label: paperLabel(t, paper),
                  testID: 'waiting-paper',
                })),
              ]}
              value={chosen?.id ?? NEW}
              onChange={choose}
            />
            {chosen && !chosen.isBegun && (
              <Button
                testID="discard-paper"
                kind="danger"
                label={t('print.sitting.discard')}
                onPress={() =>
                  void outbox.post((tx) => dropPrintedPaper(tx, chosen.id), ['practice'])
                }
              />
            )}
          </Section>
        )}
      </PrintPage>
    </Lock>
  );
}
