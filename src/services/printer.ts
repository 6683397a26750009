import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export type PrinterService = {
  printHtml(html: string): Promise<void>;
  sharePdf(html: string): Promise<void>;
};

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

/** In points. Android takes its margins from the page's `@page` rule. */
const IOS_MARGINS = { top: 24, right: 24, bottom: 24, left: 24 };

export const devicePrinter: PrinterService = {
  async printHtml(html) {
    try {
      await printAsync({ html, margins: IOS_MARGINS });
    } catch (error) {
      const isCancelled =
        error instanceof Error && 'code' in error && error.code === PRINT_CANCELLED_CODE;
      if (!isCancelled) throw error;
    }
  },

  async sharePdf(html) {
    const { uri } = await printToFileAsync({ html, margins: IOS_MARGINS });
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
