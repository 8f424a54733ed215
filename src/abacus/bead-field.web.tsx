import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { rodName } from '@/i18n/rod-names';
import { svgUrl } from '@/ui/drawing.web';

import { BEAD_SVG } from './art';
import { beadTestId, type BeadFieldProps } from './bead-field-props';
import { bindBeads } from './bind-beads.web';
import { BEADS, rodLeft } from './geometry';
import { SETTLE_MS } from './touches';

const BEAD_URL = svgUrl(BEAD_SVG);

const STYLE = `
.beads { position: absolute; inset: 0; touch-action: none; user-select: none; -webkit-user-select: none; contain: strict; }
.beads > div { position: absolute; top: 0; bottom: 0; outline-offset: -3px; cursor: pointer; }
.beads > div:focus-visible { outline: 3px solid #A9C3F7; }
.beads img { position: absolute; width: 100%; pointer-events: none; }
@media (prefers-reduced-motion: no-preference) { .beads img { transition: transform ${SETTLE_MS}ms ease-out; } }`;

/** React draws the beads once; from then on `bindBeads` moves them. */
export const BeadField = memo(function BeadField({
  controller,
  geometry,
  locked,
  fade,
}: BeadFieldProps): ReactElement {
  const { t } = useTranslation();
  const field = useRef<HTMLDivElement>(null);
  useLayoutEffect(
    () =>
      field.current ? bindBeads(field.current, { controller, geometry, locked, fade }) : undefined,
    [controller, geometry, locked, fade],
  );

  const rods = controller.rods().map((_, rod) => (
    <div
      key={rod}
      data-testid={`rod-${rod}`}
      role="slider"
      tabIndex={locked ? -1 : 0}
      aria-label={rodName(t, rod)}
      aria-orientation="vertical"
      aria-readonly={locked}
      aria-valuemin={0}
      aria-valuemax={9}
      style={{ left: rodLeft(geometry, rod), width: geometry.pitch }}
    >
      {BEADS.map((bead) => (
        <img
          key={bead}
          data-testid={beadTestId(rod, bead)}
          alt=""
          src={BEAD_URL}
          decoding="sync"
          height={geometry.beadHeight}
        />
      ))}
    </div>
  ));
  return (
    <div ref={field} className="beads">
      <style href="beads" precedence="default">
        {STYLE}
      </style>
      {rods.reverse()}
    </div>
  );
});
