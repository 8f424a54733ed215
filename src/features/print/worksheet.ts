import type { Decimal } from '@/core/number/decimal';
import { writeNumber } from '@/core/number/digits';
import { composeTasks } from '@/core/planners/compose';
import { papersOf } from '@/core/syllabus/examinations';
import { disciplineOf, type Grade, type Mode } from '@/core/syllabus/grades';
import { answerOf, writeTask, type Task } from '@/core/tasks/task';
import type { Random } from '@/core/number/random';
import type { TFunction } from '@/i18n';
import { sourceName, paperTerms } from '@/i18n/source-names';
import type { Printout } from '@/platform/printer';

import { markup, printoutOf, type Markup, type Paper } from './html';

const LIST_COLUMNS = 5;

const STYLE = markup`
  header { display: flex; justify-content: space-between; align-items: baseline; padding-bottom: 2mm; border-bottom: 1.5pt solid }
  h1 { font-size: 16pt }
  .blanks { display: flex; gap: 6mm; margin: 6mm 0 5mm; font-size: 9pt }
  .blanks span { flex: 1; border-bottom: .5pt solid } .blanks span:first-child { flex: 2.4 }
  .lists { display: grid; grid-template-columns: repeat(${LIST_COLUMNS}, 1fr); row-gap: 4mm; line-height: 1.25 }
  .lists > div { border: .75pt solid; margin-right: -.75pt; text-align: right }
  .lists b { display: block; margin-bottom: 1mm; background: #EEE5D1; font-size: 9pt; line-height: 5mm; text-align: center }
  .lists p { padding: 0 4mm; letter-spacing: .06em }
  .lists i { display: block; height: 2.2em; margin-top: 1mm; border-top: .75pt solid }
  table { width: 100%; height: 205mm; border-collapse: collapse; font-size: 15pt }
  td, th { padding: 0 4mm; border: .75pt solid #2A1F1A }
  th { width: 12mm; background: #EEE5D1; font-size: 9pt } td:last-child { width: 36%; text-align: right }
  .key { margin-top: 5mm; font-size: 9pt } .key td:last-child { width: 24%; color: #B92C1B; font-size: 13pt; font-weight: bold }
  footer { margin-top: 3mm; color: #62554A; font-size: 8pt }`;

/** The height that the terms and answer boxes share on Letter, the shorter sheet. */
const LISTS_HEIGHT_PT = 490;

function listGrid(problems: readonly Task[]): Markup {
  const line = (term: Decimal): Markup => markup`<p>${writeNumber(term)}</p>`;
  // Short lists are for the youngest, and get the largest figures that fill the page.
  const lineHeights = (problems[0]?.operands.length ?? 0) * 1.25 + 2.2;
  const sizePt = Math.min(22, LISTS_HEIGHT_PT / (problems.length / LIST_COLUMNS) / lineHeights);
  return markup`<div class="lists" style="font-size: ${Math.floor(sizePt)}pt">${problems.map(({ operands }, index) => markup`<div><b>${index + 1}</b>${operands.map(line)}<i></i></div>`)}</div>`;
}

function lineTable(problems: readonly Task[], isKey: boolean): Markup {
  const row = (problem: Task, index: number): Markup =>
    markup`<tr><th>${index + 1}</th><td>${writeTask(problem)} =</td><td>${isKey ? writeNumber(answerOf(problem)) : ''}</td></tr>`;
  return markup`<table class="${isKey ? 'key' : 'paper'}">${problems.map(row)}</table>`;
}

/** One examination paper, and its answers on a second sheet. */
export function worksheetOf(
  t: TFunction,
  { grade, mode, paper }: { grade: Grade; mode: Mode; paper: Paper },
  random: Random,
): Printout {
  const discipline = disciplineOf(mode);
  const terms = papersOf({ syllabus: 'zenshuren', grade, discipline })
    .slice(0, 1)
    .flatMap((one) => paperTerms(t, one));
  const problems = composeTasks(grade, mode, discipline === 'mental' ? 20 : 15, random);
  const title = sourceName(t, { kind: 'graded', grade, mode, style: 'plain' });
  const header = (note: string): Markup =>
    markup`<header><h1>${title}</h1><span>${note}</span></header>`;
  const footer = markup`<footer>${t('common.appName')} · ${t('common.notOfficial')}</footer>`;
  const blanks = (['name', 'date', 'score'] as const).map(
    (blank) => markup`<span>${t(`print.${blank}`)}</span>`,
  );
  const body = problems[0]?.op === 'list' ? listGrid(problems) : lineTable(problems, false);
  const questions = markup`${header(terms.join(' · '))}<div class="blanks">${blanks}</div>${body}${footer}`;
  const answers = markup`${header(t('print.answers'))}${lineTable(problems, true)}${footer}`;
  return printoutOf(paper, title, STYLE, [[questions], [answers]]);
}
