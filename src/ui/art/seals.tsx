import type { ReactElement } from 'react';

import { palettes } from '../theme/tokens';
import { animalHead, type Animal } from './animals';
import { Drawing } from './drawing';
import { fivefold, flower } from './motifs';
import { at, dot, line, outlined, svgOf } from './svg';

// A seal is red ink on its own slip of paper, in both themes.
const RED = palettes.light.vermilion;
const SLIP = '#FDF0E8';

function Seal({ face, size }: { face: string; size: number }): ReactElement {
  const svg = svgOf([-19, -19, 38, 38], outlined(dot(0, 0, 17.5, SLIP), 2.2, RED), face);
  return <Drawing svg={svg} width={size} height={size} />;
}

/** Cuts a drawing into a rubber stamp: dark paints take the ink, and lines grow bold. */
function carved(part: string): string {
  return part
    .replace(
      /"#\w\w(\w\w)\w\w"/g,
      (_, green: string) => `"${parseInt(green, 16) < 128 ? RED : SLIP}"`,
    )
    .replace(
      /stroke-width="([\d.]+)"/g,
      (_, width: string) => `stroke-width="${Number(width) + 4}"`,
    );
}

/** A day's practice, stamped with the learner's animal. */
export function DayStamp({ animal, size }: { animal: Animal; size: number }): ReactElement {
  return (
    <Seal
      size={size}
      face={at(0, 0, at(-50, -58, carved(animalHead(animal, 'waiting'))), 0.26, -8)}
    />
  );
}

/** A finished unit or step, stamped with a plum blossom. */
export function UnitStamp({ size }: { size: number }): ReactElement {
  const stamens = fivefold(line('M0-2V-6', 1, SLIP) + dot(0, -7, 1.2, SLIP));
  return <Seal size={size} face={flower(0, 0, 1.25, RED, SLIP) + stamens} />;
}
