import sheet from '@assets/images/beads.png';
import { Asset } from 'expo-asset';
import { memo, useContext, useLayoutEffect, useRef, type ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { rodName } from '@/i18n/rod-names';
import { SchemeContext } from '@/ui/theme/theme';

import { SHEET_WOODS, type Wood } from '../art/bead';
import { BEADS, beadTop, rodLeft, rodsFromLeft } from '../geometry';
import { beadName, type BeadFieldProps } from './bead-field-props';
import { bindBeads } from './bind-beads.web';
import { SETTLE_MS } from './touches';

/** A glide starts this far in, or its first frame would show the bead where it was. */
const HEAD_START_MS = 21;

// A bitmap, since a drawing is laid out and painted once for each bead. Fetched before it is needed.
const SHEET = Object.assign(new Image(), { src: Asset.fromModule(sheet).uri });

const wood = (name: Wood): string =>
  `background-position-x: ${(100 * SHEET_WOODS.indexOf(name)) / (SHEET_WOODS.length - 1)}%;`;

// A touched bead keeps a layer of its own, so that it moves with no painting. A layer for every
// bead would slow each frame.
const STYLE = `
.beads { position: absolute; inset: 0; touch-action: none; user-select: none; -webkit-user-select: none; contain: strict; }
.beads > div { position: absolute; top: 0; bottom: 0; outline-offset: -3px; cursor: pointer; }
.beads i { position: absolute; width: 100%; background: url("${SHEET.src}") 0 0 / ${100 * SHEET_WOODS.length}% 100% no-repeat; pointer-events: none; }
.beads-light i { ${wood('light')} }
.beads-dark i { ${wood('dark')} }
.beads .counted { ${wood('counted')} }
.beads .touched { will-change: transform; transform: translateY(0); }
@media (prefers-reduced-motion: no-preference) { .beads i { transition: transform ${SETTLE_MS}ms ease-out -${HEAD_START_MS}ms; } }`;

/** React draws the beads once; from then on `bindBeads` moves them. */
export const BeadField = memo(function BeadField({
  controller,
  geometry,
  locked,
  fade,
}: BeadFieldProps): ReactElement {
  const scheme = useContext(SchemeContext);
  const field = useRef<HTMLDivElement>(null);
  useLayoutEffect(
    () =>
      field.current ? bindBeads(field.current, { controller, geometry, locked, fade }) : undefined,
    [controller, geometry, locked, fade],
  );

  return (
    <div ref={field} className={`beads beads-${scheme}`}>
      <style href="beads" precedence="default">
        {STYLE}
      </style>
      {rodsFromLeft(geometry).map((rod) => (
        <Rod key={rod} rod={rod} geometry={geometry} locked={locked} />
      ))}
    </div>
  );
});

interface RodProps extends Pick<BeadFieldProps, 'geometry' | 'locked'> {
  rod: number;
}

function Rod({ rod, geometry, locked }: RodProps): ReactElement {
  const { t } = useTranslation();
  const place = rod - geometry.unitRod;
  return (
    <div
      data-testid={`rod-${place}`}
      role="slider"
      tabIndex={locked ? -1 : 0}
      aria-label={rodName(t, place)}
      aria-orientation="vertical"
      aria-readonly={locked}
      aria-valuemin={0}
      aria-valuemax={9}
      style={{ left: rodLeft(geometry, rod), width: geometry.pitch }}
    >
      {BEADS.map((bead) => (
        <i
          key={bead}
          data-testid={`bead-${place}-${beadName(bead)}`}
          style={{ top: beadTop(geometry, bead, 0), height: geometry.beadHeight }}
        />
      ))}
    </div>
  );
}
