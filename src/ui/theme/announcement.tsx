import { Children, isValidElement, useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { announce } from '@/platform/announce';

interface Worded {
  'aria-label'?: string;
  children?: ReactNode;
}

function wordsOf({ 'aria-label': label, children }: Worded): string {
  if (label !== undefined) return label;
  return Children.toArray(children)
    .map((child) => (isValidElement<Worded>(child) ? ` ${wordsOf(child.props)} ` : child))
    .join('')
    .replace(/ +/g, ' ')
    .trim();
}

/** Draws nothing. On a phone, a screen reader says its words when they appear or change. */
export function Announcement(props: Worded): null {
  const words = wordsOf(props);
  useEffect(() => {
    if (words) announce(words);
  }, [words]);
  return null;
}

/** A view that is announced, by its label or else by the text among its children. */
export function LiveView({
  children,
  ...props
}: ViewProps & { role: 'alert' | 'status' }): ReactElement {
  return (
    <View {...props}>
      {children}
      <Announcement aria-label={props['aria-label']}>{children}</Announcement>
    </View>
  );
}
