import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Grade } from '@/core/syllabus/grades';
import { isComplete, isPassed, WithReview, type Round } from '@/features/practice';
import { useTranslation } from '@/i18n';
import { CertificateButton } from '@/ui/navigation/certificate-button';
import { Header } from '@/ui/layout/header';
import { HomeButton } from '@/ui/navigation/home-button';
import { goHome } from '@/ui/navigation/navigation';
import { ScrollScreen } from '@/ui/layout/screen';
import { Stamp } from '@/ui/art/stamp';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

import { MarkedPaper } from './marked-paper';

interface ExamResultProps {
  grade: Grade;
  sitting: string;
  papers: readonly Round[];
}

export function ExamResult({ grade, sitting, papers }: ExamResultProps): ReactElement {
  const { t } = useTranslation();
  const title = t('exam.title', { grade });
  const verdict = papers.every(isComplete) ? 'notYet' : 'interrupted';
  return (
    <WithReview title={title}>
      {(review) => (
        <ScrollScreen
          header={<Header exit="quit" title={title} onExit={goHome} />}
          footer={<HomeButton kind="secondary" />}
        >
          {papers.every(isPassed) ? (
            <>
              <View style={styles.verdict}>
                <Stamp testID="pass-mark" label={t('practice.result.passed')} size={160} />
              </View>
              <CertificateButton sitting={sitting} />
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
          {papers.map((paper) => (
            <MarkedPaper
              key={paper.plan.id}
              grade={grade}
              paper={paper}
              onReview={(answer) => review(answer, paper.rules)}
            />
          ))}
        </ScrollScreen>
      )}
    </WithReview>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'center', paddingVertical: space.lg },
});
