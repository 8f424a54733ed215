import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WishFor } from '@/core/planners/wish';
import { isComplete } from '@/core/session/score';
import { papersOf } from '@/core/syllabus/examinations';
import { QuitDialog, type CoverProps } from '@/features/practice';
import { useTranslation } from '@/i18n';
import { paperSubjectName, paperTerms } from '@/i18n/source-names';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Header } from '@/ui/layout/header';
import { Mark } from '@/ui/art/mark';
import { ScrollScreen } from '@/ui/layout/screen';
import { useAskBeforeLeaving } from '@/ui/navigation/use-ask-before-leaving';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

/** The breath before each paper. The clock does not run here. */
export function PaperIntro({
  exam,
  chain,
  onStart,
  onLeave,
}: CoverProps & { exam: WishFor<'exam'> }): ReactElement {
  const { t } = useTranslation();
  const handedIn = chain.sessions.filter(isComplete).length;
  const [isAsking, setAsking] = useState(false);
  useAskBeforeLeaving(handedIn > 0, () => setAsking(true));

  return (
    <ScrollScreen
      header={<Header exit="quit" title={t('exam.title', exam)} />}
      footer={<Button testID="start-paper" label={t('common.start')} onPress={onStart} />}
    >
      <View style={styles.centre}>
        <Text variant="figure" color="accent" centered>
          {t(handedIn === 0 ? 'exam.ready' : 'exam.nextPaper')}
        </Text>
        {papersOf(exam).map((paper, index) => {
          const ahead = index === handedIn ? 'current' : 'waiting';
          return (
            <Card key={index} style={styles.paper}>
              <Mark kind={index < handedIn ? 'answered' : ahead} />
              <View style={styles.words}>
                <Text variant="heading">
                  {paper.subjects.map(({ mode }) => paperSubjectName(t, mode)).join(' · ')}
                </Text>
                <Text color="inkSoft">
                  {index < handedIn ? t('exam.handedIn') : paperTerms(t, paper).join('\n')}
                </Text>
              </View>
            </Card>
          );
        })}
        <Text color="inkSoft" centered>
          {t('exam.marksAtEnd')}
        </Text>
      </View>
      {isAsking && <QuitDialog onStay={() => setAsking(false)} onQuit={onLeave} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  paper: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.md },
  words: { flex: 1 },
});
