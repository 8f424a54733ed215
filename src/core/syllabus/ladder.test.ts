import { GENERATED, span, storedPage, table } from '@test/generated-page';

import { danRow, DANS } from './dan';
import { gradeNeedsPro, GRADES, MODES_OF, PASS_SCORE, rodCountOf } from './grades';
import { LADDER } from './ladder';

function cell({ shapes, singleDigit, terms, digitsMin, digitsMax, minusTerms, flashIntervalMs }) {
  if (shapes)
    return (
      shapes.map((shape) => shape.join('·')).join(', ') +
      (singleDigit ? ` (by ${span(...singleDigit)})` : '')
    );
  return [
    `${terms} terms of ${span(digitsMin, digitsMax)}`,
    minusTerms && `${minusTerms} minus`,
    flashIntervalMs && `${flashIntervalMs} ms`,
  ]
    .filter(Boolean)
    .join(', ');
}

const cells = (discipline, grade) => MODES_OF[discipline].map((mode) => cell(LADDER[mode][grade]));

const PAGE = `# Grades

${GENERATED}

The grades are modelled on Japanese soroban examinations. They are for practice and are not official. Their numbers are whole and never negative; the [mock examinations](examinations.md) add decimals and negative totals.

A session has 10 problems, and ${PASS_SCORE} right is a pass. Numbers below are lengths in digits: \`3·2\` is a three-digit by a two-digit factor, or a three-digit quotient and a two-digit divisor. "Minus" is how many terms are subtracted in the four problems out of ten that subtract.

## Abacus

${table(
  ['Grade', 'Rods', 'Lists', 'Multiplication', 'Division', 'Needs'],
  GRADES.map((grade) => [
    grade,
    rodCountOf(grade),
    ...cells('abacus', grade),
    gradeNeedsPro(grade) ? 'Pro' : 'Free',
  ]),
)}

## Mental and flash

${table(
  ['Grade', 'Lists', 'Multiplication', 'Division', 'Flash'],
  GRADES.map((grade) => [grade, ...cells('mental', grade), ...cells('flash', grade)]),
)}

## Flash beyond grade 1

The dan levels follow a different examining body from the grades.

${table(
  ['Dan', 'Flash'],
  DANS.map((dan) => [dan, cell(danRow(dan))]),
)}
`;

test('docs/grades.md shows the ladder as it is', () => {
  expect(storedPage('grades.md', PAGE)).toBe(PAGE);
});
