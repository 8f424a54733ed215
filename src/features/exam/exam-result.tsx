import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WishFor } from '@/core/planners/wish';
import { isComplete, isPassed } from '@/core/session/score';
import { verdictOf } from '@/core/session/verdict';
import { papersOf } from '@/core/syllabus/examinations';
import { MarkedSession, WithReview } from '@/features/practice';
import { useTranslation } from '@/i18n';
import { examName, sourceName } from '@/i18n/source-names';
import type { Chain } from '@/records';
import { Stamp } from '@/ui/art/stamp';
import { Header } from '@/ui/layout/header';
import { ScrollScreen } from '@/ui/layout/screen';
import { useBySize } from '@/ui/layout/use-layout';
import { CertificateButton } from '@/ui/navigation/certificate-button';
import { HomeButton } from '@/ui/navigation/home-button';
import { goHome } from '@/ui/navigation/navigation';
import { Text } from '@/ui/theme/text';

import { LostMarks } from './lost-marks';
import { SubjectScores } from './subject-scores';

/** A sitting was only near a pass if every paper that failed was. */
const WORST_FIRST = ['none', 'some', 'nearly'] as const;

interface ExamResultProps {
  exam: WishFor<'exam'>;
  chain: Chain;
}

/** Pass or not, each subject's score, where the marks went, and then every answer. */
export function ExamResult({ exam, chain }: ExamResultProps): ReactElement {
  const { t } = useTranslation();
  const stampSize = useBySize({ short: 104, phone: 140, tablet: 170 });
  const title = `${examName(t, exam)} · ${t('common.exam')}`;
  const papers = chain.sessions.filter(isComplete);
  const hasCertificate = papers.some((paper) => isPassed(paper) && paper.plan.policy.earns);
  const worst = WORST_FIRST.find((verdict) => papers.map(verdictOf).includes(verdict));
  const [heading, detail] =
    worst && papers.length === papersOf(exam).length
      ? [t('exam.notYet'), t(`practice.result.verdict.${worst}`)]
      : [t('exam.interrupted'), t('exam.interruptedDetail')];
  return (
    <WithReview isExam title={title}>
      {(review) => (
        <ScrollScreen
          header={<Header exit="quit" title={title} onExit={goHome} />}
          footer={<HomeButton kind="secondary" />}
        >
          <View testID="verdict" style={styles.verdict}>
            {hasCertificate ? (
              <Stamp testID="pass-mark" label={t('practice.result.passed')} size={stampSize} />
            ) : (
              <>
                <Text role="heading" aria-level={2} variant="title" color="accent" centered>
                  {heading}
                </Text>
                <Text color="inkSoft" centered>
                  {detail}
                </Text>
              </>
            )}
          </View>
          {papers.length > 0 && <SubjectScores papers={papers} />}
          {hasCertificate && <CertificateButton sitting={chain.id} />}
          <LostMarks papers={papers} />
          {papers.map((paper) => (
            <MarkedSession
              key={paper.id}
              session={paper}
              title={sourceName(t, paper.plan.source)}
              onReview={review}
            />
          ))}
        </ScrollScreen>
      )}
    </WithReview>
  );
}

const styles = StyleSheet.create({ verdict: { alignItems: 'center' } });
