import type { Random } from '../number/random';
import type { Item } from '../session/item';
import type { Plan } from '../session/plan';
import { papersOf, type Exam } from '../syllabus/examinations';
import { planPaper } from './exam';
import { inputOnScreen } from './paper-items';

/** Every paper of a sitting, to be worked on a real soroban and typed in afterwards. */
export function planPrinted(exam: Exam, random: Random): Plan[] {
  return papersOf(exam).map((paper) => {
    const { source, items, policy } = planPaper(exam, paper, random);
    return {
      source: { ...source, isOnPaper: true },
      items: items.map(({ input, ...item }) => ({
        ...item,
        input: { kind: 'keypad', decimals: input.kind === 'keypad' && input.decimals },
      })),
      policy: { ...policy, isOnPaper: true },
    };
  });
}

/** An item of a printed paper, with the beads that it would have had on the screen. */
export function backOnScreen({ source, items }: Plan, item: Item): Item {
  if (source.kind !== 'paper' || !source.isOnPaper) return item;
  const { op } = item.task;
  const subject = papersOf(source)
    .flatMap(({ subjects }) => subjects)
    .find(({ sections }) => sections.some((section) => section.op === op));
  const tasks = items.flatMap(({ task }) => (task.op === op ? task : []));
  return subject ? { ...item, input: inputOnScreen(subject, source.grade, tasks) } : item;
}
