import * as Sharing from "expo-sharing";
import { Share } from "react-native";

import { getExportFile } from "./exportFiles";

export const sharing = {
  shareText: (text) => Share.share({ message: text }),

  /** Pass the content as either `text` (written as UTF-8) or `bytes` (a Uint8Array). */
  async shareFile({ name, mimeType, text, bytes }) {
    const file = getExportFile(name);
    file.create({ overwrite: true });
    file.write(text ?? bytes);
    await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
