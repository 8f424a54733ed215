import type { Printout } from './printer';

/** expo-print would print the app's own page here, so the printout gets a frame to itself. */
export function print({ html }: Printout): Promise<void> {
  document.getElementById('printout')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'printout',
    srcdoc: html,
    inert: true,
  });
  frame.sandbox.add('allow-modals', 'allow-same-origin');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow?.print());
    document.body.append(frame);
  });
}
