import type { ReactElement } from 'react';

import { Text } from '@/ui/theme/text';

import type { LiveTextProps } from './live';
import { useWriter } from './use-writer.web';

function writeText(element: HTMLElement, text: string): void {
  (element.firstChild ?? element.appendChild(document.createTextNode(''))).nodeValue = text;
}

export function LiveText<State>({ store, select, ...props }: LiveTextProps<State>): ReactElement {
  return <Text {...props} ref={useWriter({ store, select }, writeText)} />;
}
