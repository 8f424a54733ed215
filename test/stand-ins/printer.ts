// The native half of expo-print, after its ExpoPrintWithPrinter.swift and PrintModule.kt.
import { Platform } from 'react-native';

const LETTER = { width: 612, height: 792 };
/** A web view on Android follows the system's text size unless it is told not to. */
const LARGE_TEXT_ZOOM = 130;
const files = new Map();

const fresh = () => ({
  /** What each print sheet was opened on. */
  jobs: [] as { html: string; width: number; height: number; textZoom: number }[],
  /** What becomes of the next sheet. Android never says, unless it could not open one. */
  ending: 'printed' as 'printed' | 'closed' | 'open' | 'failed',
  close: () => {},
});

export const printSheet = { ...fresh(), reset: () => void Object.assign(printSheet, fresh()) };

function render({ html, width = LETTER.width, height = LETTER.height, textZoom }) {
  const zoom = Platform.OS === 'android' ? (textZoom ?? LARGE_TEXT_ZOOM) : 100;
  return { html, width, height, textZoom: zoom };
}

export const nativeModule = {
  async print(options) {
    const isApple = Platform.OS === 'ios';
    if (printSheet.ending === 'failed') throw new Error('Error occurred while printing to PDF');
    // Android's sheet lays HTML out again, on its own default paper.
    printSheet.jobs.push(files.get(options.uri) ?? render({ ...options, ...(!isApple && LETTER) }));
    if (!isApple || printSheet.ending === 'printed') return;
    if (printSheet.ending === 'open') await new Promise((resolve) => (printSheet.close = resolve));
    throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  },
  async printToFileAsync(options) {
    const uri = `file:///cache/Print/${files.size}.pdf`;
    files.set(uri, render(options));
    return { uri };
  },
};
