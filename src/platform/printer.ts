import { printAsync } from 'expo-print';

export interface Printout {
  readonly html: string;
  /** In points. */
  readonly width: number;
  readonly height: number;
}

/** Opens the system's print sheet, which can also save a PDF. Closing it unused is no error. */
export async function print(printout: Printout): Promise<void> {
  await printAsync(printout).catch((error: Error) => {
    if (!/did not complete/i.test(error.message)) throw error;
  });
}
