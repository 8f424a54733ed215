import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Exam } from '@/core/syllabus/examinations';
import { countOf, type Paper } from '@/core/syllabus/examinations/paper';
import { useTranslation } from '@/i18n';
import { paperSubjectName, paperTerms } from '@/i18n/source-names';
import { Emblem } from '@/ui/art/emblem';
import { MODE_EMBLEMS } from '@/ui/art/emblems';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { RowWords } from '@/ui/layout/row';
import { sessionHref } from '@/ui/navigation/session-links';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space, TOUCH_SIZE } from '@/ui/theme/tokens';

interface PaperCardProps {
  exam: Exam;
  paper: Paper;
  isHandedIn: boolean;
  offersPractice: boolean;
}

/** What a paper holds and asks, with the way to practise each of its subjects. */
export function PaperCard({
  exam: { syllabus, grade },
  paper,
  isHandedIn,
  offersPractice,
}: PaperCardProps): ReactElement {
  const { t } = useTranslation();
  const { accentWash } = usePalette();
  const terms = isHandedIn ? t('exam.handedIn') : paperTerms(t, paper).join('\n');
  const isMixed = paper.subjects.length > 1;
  return (
    <Card style={styles.card}>
      {paper.subjects.map((subject) => {
        const { mode, points } = subject;
        const name = paperSubjectName(t, mode);
        return (
          <View key={mode} style={styles.row}>
            <Emblem name={MODE_EMBLEMS[mode]} size={40} />
            <RowWords
              label={name}
              detail={
                isMixed ? t('exam.pointsEach', { problems: countOf(subject), points }) : terms
              }
            />
            {mode !== 'flash' && offersPractice && (
              <Button
                testID={`practise-${mode}`}
                kind="quiet"
                label={t('exam.practise')}
                aria-label={`${t('exam.practise')}: ${name}`}
                onPress={() =>
                  router.navigate(sessionHref({ kind: 'subject', syllabus, grade, mode }))
                }
                style={{
                  minHeight: TOUCH_SIZE,
                  paddingHorizontal: space.sm,
                  backgroundColor: accentWash,
                }}
              />
            )}
          </View>
        );
      })}
      {isMixed && (
        <Text variant="label" color="accent" centered>
          {terms}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
