import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

export interface Printout {
  readonly html: string;
  /** In points. */
  readonly width: number;
  readonly height: number;
}

/** Opens the system's print sheet, which can also save a PDF. Closing it unused is no error. */
export async function print(printout: Printout): Promise<void> {
  if (Platform.OS === 'android') {
    // Given HTML, Android lays it out on its own paper, in the system's text size.
    const { uri } = await printToFileAsync({ ...printout, textZoom: 100 });
    return printAsync({ uri });
  }
  await printAsync(printout).catch((error: Error) => {
    if (!/did not complete/i.test(error.message)) throw error;
  });
}
