import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WishFor } from '@/core/planners/wish';
import { isComplete, isPassed, scoreOf } from '@/core/session/score';
import { papersOf } from '@/core/syllabus/examinations';
import { MarkedSession, WithReview } from '@/features/practice';
import { useTranslation } from '@/i18n';
import { modeName } from '@/i18n/source-names';
import type { Chain } from '@/records';
import { CertificateButton } from '@/ui/navigation/certificate-button';
import { Header } from '@/ui/layout/header';
import { HomeButton } from '@/ui/navigation/home-button';
import { goHome } from '@/ui/navigation/navigation';
import { ScrollScreen } from '@/ui/layout/screen';
import { Stamp } from '@/ui/art/stamp';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

interface ExamResultProps {
  exam: WishFor<'exam'>;
  chain: Chain;
}

export function ExamResult({ exam, chain }: ExamResultProps): ReactElement {
  const { t } = useTranslation();
  const { grade } = exam;
  const title = t('exam.title', { grade });
  const modes = papersOf(exam).flatMap(({ subjects }) => subjects[0]?.mode ?? []);
  const papers = chain.sessions.filter(isComplete);
  const hasCertificate = papers.some((paper) => isPassed(paper) && paper.plan.policy.earns);
  const verdict = papers.length === modes.length ? 'notYet' : 'interrupted';
  return (
    <WithReview isExam title={title}>
      {(review) => (
        <ScrollScreen
          header={<Header exit="quit" title={title} onExit={goHome} />}
          footer={<HomeButton kind="secondary" />}
        >
          {hasCertificate ? (
            <>
              <View style={styles.verdict}>
                <Stamp testID="pass-mark" label={t('practice.result.passed')} size={160} />
              </View>
              <CertificateButton sitting={chain.id} />
            </>
          ) : (
            <View style={styles.verdict}>
              <Text variant="figure" color="accent" centered>
                {t(`exam.${verdict}`)}
              </Text>
              <Text color="inkSoft" centered>
                {t(`exam.${verdict}Detail`)}
              </Text>
            </View>
          )}
          {modes.map((mode, index) => {
            const paper = papers[index];
            if (!paper) return null;
            const { correct, total } = scoreOf(paper);
            const { ending, plan } = paper;
            const detail = [
              isPassed(paper)
                ? t('exam.paperPassed')
                : t('exam.passAt', { score: plan.policy.passScore }),
              (ending === 'timeUp' || ending === 'longBreak') && t(`exam.${ending}`),
            ];
            return (
              <MarkedSession
                key={mode}
                testID={`paper-${mode}`}
                session={paper}
                title={modeName(t, mode, grade)}
                detail={detail.filter(Boolean).join(' · ')}
                score={`${correct} / ${total}`}
                onReview={review}
              />
            );
          })}
        </ScrollScreen>
      )}
    </WithReview>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'center', paddingVertical: space.lg },
});
