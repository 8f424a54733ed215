import { abacusPictureSvg } from '@/abacus/abacus-picture';
import type { TFunction } from '@/i18n';
import { dateName } from '@/i18n/dates';
import type { Printout } from '@/platform/printer';
import type { Certificate } from '@/records';

import { markup, Markup, PAPERS, printoutOf, type Paper } from './html';

/** The page's own, above and below, and a little for a printer that rounds up. */
const MARGINS_PT = 88;

const STYLE = markup`
  main { display: flex; flex-direction: column; align-items: center; justify-content: space-evenly; padding: 12mm; border: 7pt double #27457B; outline: .75pt solid #B92C1B; outline-offset: -5mm; text-align: center }
  h1 { color: #27457B; font-size: 32pt; letter-spacing: .04em }
  h2 { margin-top: 3mm; font-size: 24pt }
  .body { margin-top: 3mm; font-size: 13pt }
  svg { width: 96mm }
  .name { min-width: 120mm; min-height: 18mm; margin-top: 3mm; border-bottom: .75pt solid; font-size: 30pt; font-weight: bold; overflow-wrap: anywhere }
  .stamp { width: 36mm; border: 5pt double; border-radius: 50%; color: #B92C1B; font-size: 16pt; font-weight: bold; line-height: 32.5mm; transform: rotate(-10deg) }
  small { color: #62554A }`;

/** With no name, the line is left for a pen. */
export function certificateOf(
  t: TFunction,
  { syllabus, grade, discipline, localDate }: Certificate,
  name: string,
  paper: Paper,
): Printout {
  const title = t('print.certificate.title');
  const page = markup`<main style="height: ${PAPERS[paper].height - MARGINS_PT}pt">
      <h1>${title}</h1>
      ${new Markup(abacusPictureSvg(`${grade}`, 9, 900).svg)}
      <div>${t('print.certificate.awardedTo')}<p class="name" dir="auto">${name}</p></div>
      <div>${t('print.certificate.body')}<h2>${t('common.grade', { grade })} · ${t(`common.discipline.${discipline}`)}</h2><p class="body">${t('print.certificate.syllabus', { body: t(`print.bodies.${syllabus}`) })}</p></div>
      <p class="stamp">${t('practice.result.passed')}</p>
      <p>${dateName(t, localDate)}</p>
      <small>${t('print.certificate.notOfficial')}</small>
    </main>`;
  return printoutOf(paper, title, STYLE, [[page]]);
}
