import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Answer } from '@/core/answer';
import type { Grade } from '@/core/grades';
import type { Rules } from '@/core/rules';
import { isComplete, isPassed, MistakeReview, type Round } from '@/features/practice';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/button';
import { CertificateButton } from '@/ui/certificate-button';
import { Header } from '@/ui/header';
import { goHome } from '@/ui/navigation';
import { Screen, ScrollScreen } from '@/ui/screen';
import { Stamp } from '@/ui/stamp';
import { Text } from '@/ui/text';
import { usePalette } from '@/ui/theme';
import { space } from '@/ui/tokens';

import { MarkedPaper } from './marked-paper';

interface ExamResultProps {
  grade: Grade;
  sitting: string;
  papers: readonly Round[];
}

export function ExamResult({ grade, sitting, papers }: ExamResultProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [reviewed, setReviewed] = useState<{ answer: Answer; rules: Rules }>();
  const closeReview = (): void => setReviewed(undefined);
  usePreventRemove(reviewed !== undefined, closeReview);

  const title = t('exam.title', { grade });
  const verdict = papers.every(isComplete) ? 'notYet' : 'interrupted';
  return (
    <View style={[styles.fill, { backgroundColor: palette.paper }]}>
      {/* Stays mounted under a review, so that the child comes back to the same place. */}
      <View style={reviewed ? styles.hidden : styles.fill}>
        <ScrollScreen
          header={<Header exit="quit" title={title} onExit={goHome} />}
          footer={
            <Button
              guarded
              testID="home"
              kind="secondary"
              label={t('common.home')}
              onPress={goHome}
            />
          }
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
              onReview={(answer) => setReviewed({ answer, rules: paper.rules })}
            />
          ))}
        </ScrollScreen>
      </View>
      {reviewed && (
        <Screen header={<Header title={title} onExit={closeReview} />}>
          <MistakeReview {...reviewed} nextLabel={t('common.back')} onNext={closeReview} />
        </Screen>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  verdict: { alignItems: 'center', paddingVertical: space.lg },
});
