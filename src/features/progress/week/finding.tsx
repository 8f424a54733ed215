import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Wish } from '@/core/planners/wish';
import { useTranslation } from '@/i18n';
import { useChangeSettings, useLearner } from '@/records';
import { Tappable } from '@/ui/controls/tappable';
import { sessionHref } from '@/ui/navigation/session-links';
import { Text } from '@/ui/theme/text';
import { radius, space } from '@/ui/theme/tokens';

export const PICTURE_SIZE = 36;

interface FindingProps {
  testID: string;
  picture: ReactNode;
  question: string;
  answer: string;
  /** Makes the line something to tap. */
  link?: { label: string; onPress: () => void };
  /** A button, which goes under the line where there is no room beside it. */
  children?: ReactNode;
}

/** One of a parent's questions, and its answer. */
export function Finding({
  testID,
  picture,
  question,
  answer,
  link,
  children,
}: FindingProps): ReactElement {
  const line = (
    <>
      {picture}
      <View style={styles.words}>
        <Text variant="caption" color="inkSoft">
          {question}
        </Text>
        <Text variant="label">{answer}</Text>
        {link && (
          <Text variant="caption" color="accent" style={styles.link}>
            {link.label}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {link ? (
        <Tappable
          testID={testID}
          tone="bare"
          label={[question, answer, link.label].join(', ')}
          onPress={link.onPress}
          style={styles.line}
        >
          {line}
        </Tappable>
      ) : (
        <View testID={testID} style={styles.line}>
          {line}
        </View>
      )}
      {children}
    </View>
  );
}

interface PractiseButtonProps {
  testID: string;
  wish: Wish;
  /** Of what it starts. */
  name: string;
  isQuiet?: boolean;
}

/** Hands the turn to the learner who is being looked at, so that the practice is theirs. */
export function PractiseButton({ testID, wish, name, isQuiet }: PractiseButtonProps): ReactElement {
  const { t } = useTranslation();
  const learnerId = useLearner().id;
  const changeSettings = useChangeSettings();
  const word = t(wish.kind === 'exam' ? 'progress.ready.sit' : 'progress.week.practise');
  return (
    <Tappable
      testID={testID}
      tone={isQuiet ? 'sunken' : 'primary'}
      label={`${word}: ${name}`}
      onPress={() => {
        changeSettings({ learnerId });
        router.navigate(sessionHref(wish));
      }}
      style={styles.button}
    >
      <Text variant="label" color={isQuiet ? 'accent' : 'onPrimary'}>
        {word}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, width: 170, flexGrow: 1 },
  words: { flex: 1 },
  link: { textDecorationLine: 'underline' },
  button: { justifyContent: 'center', paddingHorizontal: space.md, borderRadius: radius.md },
});
