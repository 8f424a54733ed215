import { GENERATED, span, storedPage, table } from '@test/generated-page';

import { GRADES, MODES_OF } from '../grades';
import { findSubject, papersOf, SYLLABUSES } from '.';
import { fullMarks } from './paper';

function sizeOf({ op, count, row, hasDecimals }) {
  const parts =
    op === 'list'
      ? [
          `${row.terms} terms of ${span(row.digitsMin, row.digitsMax)}`,
          row.totalDigits && `${row.totalDigits} digits in all`,
          row.minusTerms && `${row.minusTerms} minus`,
          row.goesBelowZero && 'below zero',
        ]
      : [...new Set(row.shapes.map((shape) => shape.join('·'))), hasDecimals && 'decimals'];
  return `**${count}:** ${parts.filter(Boolean).join(', ')}`;
}

function papersTable(syllabus, discipline) {
  const rows = GRADES.map((grade) => {
    const [{ subjects, limitMs, passScore }, ...others] = papersOf({ syllabus, grade, discipline });
    const each = others.length > 0 ? ' each' : '';
    return [
      grade,
      ...MODES_OF[discipline].map(
        (mode) =>
          findSubject({ syllabus, grade, mode })?.subject.sections.map(sizeOf).join('; ') ?? 'none',
      ),
      subjects.map(({ points }) => points).join(', '),
      `${limitMs / 60_000} min${each}`,
      `${passScore} of ${fullMarks(subjects)}${each}`,
    ];
  });
  return table(['Grade', 'Lists', '×', '÷', 'Points an answer', 'Time', 'Pass'], rows);
}

const BODIES = {
  zenshuren: {
    title: 'Zenshuren (全珠連)',
    rule: 'Each subject is a paper with its own clock, and every one must be passed.',
  },
  nissho: {
    title: 'Nissho (日商 and 日珠連)',
    rule: 'One paper holds every subject, and only the total counts.',
  },
};

const sectionOn = ([syllabus, { title, rule }]) => `## ${title}

${rule}

### Abacus

${papersTable(syllabus, 'abacus')}

### Mental

${papersTable(syllabus, 'mental')}`;

const [flash] = papersOf({ syllabus: 'zenshuren', grade: 10, discipline: 'flash' });

const PAGE = `# Mock examinations

${GENERATED}

The papers are modelled on two Japanese families and are not official. Their figures come from chambers' and schools' public pages and one open generator. No official paper was seen, so check your own examination's rules.

In the tables the bold number counts the problems, and sizes are lengths in digits: \`3·2\` is a three-digit by a two-digit factor, or a three-digit quotient and a two-digit divisor. "Minus" is how many terms are subtracted in a list that subtracts.

${Object.entries(BODIES).map(sectionOn).join('\n\n')}

## Flash

There is one flash paper: ${fullMarks(flash.subjects)} problems of the [grade's size](grades.md#mental-and-flash), ${flash.answerLimitMs / 1000} s to answer each, and ${flash.passScore} to pass. The dan levels follow a different examining body from the grades, and have no mock.

## Decimals and totals below zero

- **Decimals.** The first half of the subject is plain numbers, rounded half up to three places. The rest is yen, rounded half up to a whole yen. Lengths ignore leading zeros. The arithmetic is exact: ¥6,100 × 0.145 is ¥885.
- **Below zero.** A list's total may go negative, and end there or recover.
- **Answers** in these subjects are always typed, and the beads are only the working. Values are compared, so .45 is 0.45, 4.790 is 4.79, and ¥ and commas are optional. A real paper needs its commas and refuses padding zeros, as the printed paper says.

## What is uncertain

Each of these rests on one source or on inference.

- Six of Zenshuren's 15 abacus lists subtract, and 7 of its 15 decimal problems are plain numbers.
- Nissho's abacus lists 3, 5, 7 and 9 subtract, never in the first two terms or the last. Eight of its grade 1 mental lists subtract.
- Where a Nissho subject has three shapes, eight problems in ten take the middle one.
- In each half of a decimal subject about half the problems have a decimal, and about half of those divisions need rounding.
- About one list in ten goes below zero.

## What is left out

From grade 3 Zenshuren also examines further subjects, such as slips (伝票算) and word problems. The mock has none of them, so a pass here does not cover the whole examination.

## Projected marks

A projection takes the problems that there is time for at the child's pace, times the share that they get right, rounded down. A Nissho subject has no time or pass mark of its own, so it is given the paper's in proportion to its points.

## Adding a body

1. Write its \`PaperTable\` beside \`nissho.ts\` in \`src/core/syllabus/examinations\`, with \`ZENSHUREN.flash\` as its flash paper, and list it in \`index.ts\`. Records are stored under that name, so it never changes.
2. Name it in both languages: in kana under \`exam.syllabus\`, and as it is printed under \`print.bodies\`. Run \`npm run fonts\`.
3. Give it a heading in \`tables.test.ts\`, and run \`npm run docs:grades\`.

The cover, worksheets, certificates, readiness and Today take it from there, and \`exam.test.ts\` checks its answers.
`;

test('docs/examinations.md shows the papers as they are', () => {
  expect(storedPage('examinations.md', PAGE)).toBe(PAGE);
});

test('the page has a section on every examining body', () => {
  expect(Object.keys(BODIES)).toEqual(SYLLABUSES);
});
