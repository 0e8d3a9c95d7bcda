import { File } from "expo-file-system";
import * as Print from "expo-print";
import * as Sharing from "expo-sharing";
import { Platform } from "react-native";

import { getExportFile } from "./exportFiles";

// In points. expo-print defaults to US Letter.
const A4_PAGE = { width: 595, height: 842 };
// iOS prints a CSS pixel as 0.8 points, so these margins leave the 255 mm of a one-page document.
const IOS_MARGINS = { top: 32, right: 32, bottom: 32, left: 32 };
// Versions of WebKit that do apply `@page` margins would add them to IOS_MARGINS.
const IOS_PAGE_STYLE = "<style>@page { margin: 0; }</style>";

function buildPrintOptions(html) {
  return Platform.select({
    ios: { ...A4_PAGE, html: html + IOS_PAGE_STYLE, margins: IOS_MARGINS },
    // Without `textZoom`, the phone's font size setting would scale the document's text.
    default: { ...A4_PAGE, html, textZoom: 100 },
  });
}

/** Resolves to the URI of the PDF. `name` may omit the ".pdf" extension. */
async function createPdf({ html, name }) {
  const { uri } = await Print.printToFileAsync(buildPrintOptions(html));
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
      await Print.printAsync(buildPrintOptions(html));
    } catch (error) {
      // iOS rejects with this code when the user closes the print dialog.
      if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
    }
  },
};
