import { File } from "expo-file-system";
import * as Print from "expo-print";
import * as Sharing from "expo-sharing";

import { getExportFile } from "./exportFiles";

// In points. expo-print defaults to US Letter.
const A4_PAGE = { width: 595, height: 842 };

/** Resolves to the URI of the PDF. `name` may omit the ".pdf" extension. */
async function createPdf({ html, name }) {
  const { uri } = await Print.printToFileAsync({ html, ...A4_PAGE });
  const file = getExportFile(name.endsWith(".pdf") ? name : `${name}.pdf`);
  await new File(uri).move(file, { overwrite: true });
  return file.uri;
}

export const printing = {
  createPdf,

  async sharePdf({ html, name }) {
    await Sharing.shareAsync(await createPdf({ html, name }), {
      mimeType: "application/pdf",
      UTI: "com.adobe.pdf",
      dialogTitle: name,
    });
  },

  async printHtml(html) {
    try {
      await Print.printAsync({ html, ...A4_PAGE });
    } catch (error) {
      // iOS rejects with this code when the user closes the print dialog.
      if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
    }
  },
};
