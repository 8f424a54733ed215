import { readFileSync, writeFileSync } from 'node:fs';

import { danRow, DANS } from './dan';
import { EXAM, examPapers } from './exam';
import { DISCIPLINES, gradeNeedsPro, GRADES, MODES_OF, PASS_SCORE, rodCountOf } from './grades';
import { LADDER } from './ladder';

const PAGE = `${__dirname}/../../../docs/grades.md`;

const table = (head, rows) =>
  [head, head.map(() => '---'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
const span = (min, max) => (min === max ? min : `${min}–${max}`);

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
const firstExamined = (discipline) =>
  MODES_OF[discipline]
    .map((mode) => GRADES.find((grade) => examPapers(grade, discipline).includes(mode)))
    .join(', ');

const page = () => `# Grades

<!-- Generated from the code by \`npm run docs:grades\`. -->

The grades are modelled on Japanese soroban examinations. They are for practice and are not official. Real papers add decimals and negative totals in the top grades; these do not.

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

${table(
  ['Dan', 'Flash'],
  DANS.map((dan) => [dan, cell(danRow(dan))]),
)}

## Mock examinations

Every paper must be passed. The last column gives the first grade that has each paper, in the order lists, multiplication, division.

${table(
  ['Examination', 'Problems a paper', 'Time', 'Pass', 'From grade'],
  DISCIPLINES.map((discipline) => {
    const { problems, limitMs, answerLimitMs, passScore } = EXAM[discipline];
    const time = limitMs ? `${limitMs / 60_000} min` : `${answerLimitMs / 1000} s an answer`;
    return [discipline, problems, time, passScore, firstExamined(discipline)];
  }),
)}
`;

if (process.env.npm_lifecycle_event === 'docs:grades') writeFileSync(PAGE, page());

test('docs/grades.md shows the ladder as it is', () => {
  expect(readFileSync(PAGE, 'utf8')).toBe(page());
});
