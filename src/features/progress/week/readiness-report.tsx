import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECENT_DAYS, type Readiness } from '@/core/planners/readiness';
import { gradeNeedsPro } from '@/core/syllabus/grades';
import { useTranslation, type TFunction } from '@/i18n';
import { examName, paperSubjectName } from '@/i18n/source-names';
import { useIsPro } from '@/purchases';
import { IconDisc } from '@/ui/art/icon-disc';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

import { Finding, PICTURE_SIZE, PractiseButton } from './finding';
import { PaceBars } from './pace-bars';

function verdictOf(t: TFunction, { verdict, focus }: Readiness): string {
  const word = t(`progress.ready.verdict.${verdict}`);
  if (verdict === 'ready' || !focus || focus.need === 'practice') return word;
  return t(`progress.ready.need.${focus.need}`, {
    verdict: word,
    subject: paperSubjectName(t, focus.mode),
  });
}

/** The projected marks, or else the work that it would take to project them. */
function groundsOf(t: TFunction, { verdict, scores, subjects, focus }: Readiness): string[] {
  const separator = t('learners.separator');
  if (verdict === 'tooLittle') {
    const lacks = subjects.flatMap(({ mode, lacking }) =>
      lacking ? t('progress.ready.lack', { subject: paperSubjectName(t, mode), lacking }) : [],
    );
    return [t('progress.ready.toTell', { list: lacks.join(separator), days: RECENT_DAYS })];
  }
  const marks = scores.map(({ paper, points, fullMarks }) => {
    const [only, other] = paper.subjects;
    const name = only && !other ? paperSubjectName(t, only.mode) : t('progress.ready.total');
    return `${name}\u00a0${points}/${fullMarks}`;
  });
  return [
    t('progress.ready.projected', { list: marks.join(separator) }),
    t(scores.length > 1 ? 'progress.ready.passEach' : 'progress.ready.pass', {
      score: scores[0]?.passScore,
    }),
    ...(verdict === 'ready' && focus
      ? [t('progress.ready.mostToGain', { subject: paperSubjectName(t, focus.mode) })]
      : []),
  ];
}

export function ReadinessReport({ readiness }: { readiness: Readiness }): ReactElement {
  const { t } = useTranslation();
  const { exam, verdict, focus } = readiness;
  const { syllabus, grade } = exam;
  const isOpen = useIsPro() || !gradeNeedsPro(grade);
  const mode = verdict === 'ready' ? undefined : focus?.mode;
  return (
    <View testID="readiness" style={styles.report}>
      <Finding
        testID={`verdict-${verdict}`}
        picture={<IconDisc icon={Timer} size={PICTURE_SIZE} />}
        question={t('progress.ready.question', { exam: examName(t, exam) })}
        answer={verdictOf(t, readiness)}
      />
      <PaceBars subjects={readiness.subjects} />
      <View style={styles.foot}>
        <Text testID="projection" variant="caption" color="inkSoft" style={styles.grounds}>
          {[...groundsOf(t, readiness), t('progress.ready.notOfficial')].join(' ')}
        </Text>
        {isOpen && (
          <PractiseButton
            isQuiet
            testID="prepare"
            wish={mode ? { kind: 'subject', syllabus, grade, mode } : { kind: 'exam', ...exam }}
            name={mode ? paperSubjectName(t, mode) : examName(t, exam)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  report: { gap: space.sm },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grounds: { flex: 1, minWidth: 0 },
});
