import type { ReactElement } from 'react';

import type { Pose, SpriteProps } from './live';
import { useWriter } from './use-writer.web';

const STYLE = `
.sprite { position: absolute; left: 0; top: 0; pointer-events: none; }
.sprite:not([hidden]), .sprite > [data-face]:not([hidden]) { display: flex; }
@media (prefers-reduced-motion: no-preference) { .sprite { transition: transform ease-out; } }
@media (prefers-reduced-motion: reduce) { .sprite { transition-property: none; } }`;

function writePose(element: HTMLElement, pose: Pose | undefined): void {
  element.toggleAttribute('hidden', !pose);
  if (pose?.testID) element.dataset.testid = pose.testID;
  else delete element.dataset.testid;
  if (!pose) return;
  const { x, y, scale = 1, glideMs = 0 } = pose;
  element.style.transitionDuration = `${glideMs}ms`;
  element.style.transform = `translate(${x}px, ${y}px) scale(${scale})`;
  for (const face of element.children) {
    const name = face.getAttribute('data-face');
    face.toggleAttribute('hidden', name !== null && name !== pose.face);
  }
}

export function Sprite<State>({ faces = {}, children, ...live }: SpriteProps<State>): ReactElement {
  return (
    <div ref={useWriter(live, writePose)} aria-hidden className="sprite">
      <style href="sprite" precedence="default">
        {STYLE}
      </style>
      {children}
      {Object.entries(faces).map(([name, face]) => (
        <div key={name} data-face={name}>
          {face}
        </div>
      ))}
    </div>
  );
}
