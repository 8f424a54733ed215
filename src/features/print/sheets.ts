import { sum } from '@/core/number/counts';
import { writeNumber } from '@/core/number/digits';
import { answerOf, writeAmount, writeTask, type Task } from '@/core/tasks/task';
import type { TFunction } from '@/i18n';
import type { Printout } from '@/platform/printer';
import { inColumns, widthInFigures } from '@/ui/figures/fit-figures';

import { markup, printoutOf, type Markup, type Paper } from './html';

/** One subject, which takes one page. */
export interface Sheet {
  readonly subject: string;
  /** Its time, its points and its pass mark. */
  readonly terms: readonly string[];
  readonly tasks: readonly Task[];
  /** An answer may need a point or a sign. */
  readonly isWritten: boolean;
}

interface Booklet {
  readonly title: string;
  /** Stands at the head of every page. */
  readonly tag: string;
  readonly footer: string;
  readonly sheets: readonly Sheet[];
}

const STYLE = markup`
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 4mm; padding-bottom: 2mm; border-bottom: 1.5pt solid; white-space: nowrap }
  h1 { font-size: 15pt }
  .terms { height: 12mm; padding-top: 1.5mm; font-size: 8.5pt; line-height: 1.3 }
  .blanks { display: flex; gap: 6mm; margin: 5mm 0 4mm; font-size: 9pt }
  .blanks span { flex: 1; border-bottom: .5pt solid } .blanks span:first-child { flex: 2.4 }
  .lists { display: grid; row-gap: 3mm; line-height: 1.25 }
  .lists > div { display: flex; flex-direction: column; border: .75pt solid; margin-right: -.75pt; text-align: right }
  .lists b { margin-bottom: 1mm; background: #EEE5D1; font-size: 9pt; line-height: 5mm; text-align: center }
  .lists p { padding: 0 .4em }
  .lists i { height: 2.2em; margin-top: auto; border-top: .75pt solid }
  table { width: 100%; border-collapse: collapse; line-height: 1.2 }
  td, th { padding: 0 4mm; border: .75pt solid #2A1F1A }
  th { width: 12mm; padding: 0; background: #EEE5D1; font-size: 9pt }
  .paper { height: 200mm; font-size: 14pt } .paper td:last-child { width: 36% }
  .keys { display: flex; align-items: flex-start; gap: 6mm; margin-top: 5mm }
  .key { flex: 1; max-width: 70mm } .key caption { padding-bottom: 2mm; font-weight: bold }
  .key td { height: 6.8mm; color: #B92C1B; font-size: 11pt; font-weight: bold; text-align: right }
  footer { margin-top: 3mm; color: #62554A; font-size: 8pt }`;

/** In points: what the lists share on the narrower and the shorter of the two sheets. */
const ROOM = { width: 515, height: 565, rowHead: 29 };
const FIGURE_EM = 0.62;
const LARGEST_PT = 22;
const LOOSEST_LINE = 2;

/** Five lists to a row, as on a real paper, or ten where that gives larger figures. */
function listGrid(tasks: readonly Task[]): Markup {
  const widthEm =
    FIGURE_EM * widthInFigures(tasks.flatMap(({ operands }) => operands.map(writeNumber))) + 0.8;
  const layoutIn = (columns: number) => {
    const rows = inColumns(tasks, columns).map((row) =>
      Math.max(...row.map(({ operands }) => operands.length)),
    );
    const heightPt = ROOM.height - rows.length * ROOM.rowHead;
    const boxesEm = 2.2 * rows.length;
    const sizePt = Math.min(
      LARGEST_PT,
      heightPt / (1.25 * sum(rows) + boxesEm),
      ROOM.width / columns / widthEm,
    );
    return {
      columns,
      sizePt,
      line: Math.min(LOOSEST_LINE, (heightPt / sizePt - boxesEm) / sum(rows)),
    };
  };
  const [five, ten] = [layoutIn(5), layoutIn(10)];
  const { columns, sizePt, line } =
    ten.sizePt > five.sizePt && tasks.length % 10 === 0 ? ten : five;
  const lists = tasks.map(
    ({ operands }, index) =>
      markup`<div><b>${index + 1}</b>${operands.map((term) => markup`<p>${writeNumber(term)}</p>`)}<i></i></div>`,
  );
  return markup`<div class="lists" style="grid-template-columns: repeat(${columns}, 1fr); font-size: ${sizePt.toFixed(1)}pt; line-height: ${line.toFixed(2)}">${lists}</div>`;
}

function lineTable(tasks: readonly Task[]): Markup {
  const row = (task: Task, index: number): Markup =>
    markup`<tr><th>${index + 1}</th><td>${writeTask(task)} =</td><td></td></tr>`;
  return markup`<table class="paper">${tasks.map(row)}</table>`;
}

const KEY_ROWS_A_PAGE = 30;

function keyTables({ subject, tasks }: Sheet): Markup[] {
  const row = (task: Task, index: number): Markup =>
    markup`<tr><th>${index + 1}</th><td>${writeAmount(task, answerOf(task))}</td></tr>`;
  return inColumns(tasks.map(row), KEY_ROWS_A_PAGE).map(
    (rows) => markup`<table class="key"><caption>${subject}</caption>${rows}</table>`,
  );
}

/** A page for each subject, and all their answers on a sheet of its own. */
export function bookletOf(
  t: TFunction,
  { title, tag, footer, sheets }: Booklet,
  paper: Paper,
): Printout {
  const page = (heading: string, body: Markup): Markup =>
    markup`<header><h1>${title} · ${heading}</h1><span>${tag}</span></header>${body}<footer>${t('common.appName')} · ${footer}</footer>`;
  const blanks = (['name', 'date', 'score'] as const).map(
    (blank) => markup`<span>${t(`print.${blank}`)}</span>`,
  );
  const questions = sheets.map(({ subject, terms, tasks, isWritten }) => {
    const isLists = tasks[0]?.op === 'list';
    const rule = isWritten ? t(isLists ? 'print.rules.negative' : 'print.rules.rounding') : '';
    return page(
      subject,
      markup`<div class="terms">${terms.join(' · ')}<br>${rule} ${t('print.rules.commas')}</div><div class="blanks">${blanks}</div>${isLists ? listGrid(tasks) : lineTable(tasks)}`,
    );
  });
  const answers = page(
    t('print.answers'),
    markup`<div class="keys">${sheets.flatMap(keyTables)}</div>`,
  );
  const name = [title, ...sheets.map(({ subject }) => subject)].join(' · ');
  return printoutOf(paper, name, STYLE, [questions, [answers]]);
}
