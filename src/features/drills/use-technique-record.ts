import type { SkillRecord } from '@/core/coach/mastery';
import { TECHNIQUES } from '@/core/soroban/moves';
import { skillsOfTechnique } from '@/core/tasks/skills';
import { skillRecord, useLearner, useRecordsQuery } from '@/records';

export function useTechniqueRecord(): SkillRecord | undefined {
  const { id } = useLearner();
  return useRecordsQuery(['skills', id, 'techniques'], (records) =>
    skillRecord(records, id, TECHNIQUES.flatMap(skillsOfTechnique)),
  ).data;
}
