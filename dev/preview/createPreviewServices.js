import AsyncStorage from "@react-native-async-storage/async-storage";

import { createFakeServices } from "../fakes/createFakeServices";
import BrowserDatePicker from "./BrowserDatePicker";
import { chooseFiles } from "./chooseFiles";
import { pickPhotoFiles } from "./pickPhotoFiles";

function downloadFile({ name, mimeType, text, bytes }) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text ?? bytes], { type: mimeType }));
  link.download = name;
  link.click();
}

/** Shows a document in a new tab, from which the browser can print it or save it as a PDF. */
function openDocument(html) {
  window.open(URL.createObjectURL(new Blob([html], { type: "text/html;charset=utf-8" })));
}

/** Runs `effect` after `fakeMethod`, so that the call still appears in `services.calls`. */
function addEffect(fakeMethod, effect) {
  return async (argument) => {
    await fakeMethod(argument);
    effect(argument);
  };
}

async function pickDocument(fakePicker) {
  const [file] = await chooseFiles();
  if (!file) return null;
  fakePicker.setFile(file.name, file);
  return fakePicker.pickFile();
}

/** The fake services, with browser implementations of those that a user interacts with. */
export function createPreviewServices(apiUrl) {
  const fakes = createFakeServices({ apiUrl });
  return {
    ...fakes,
    // Backed by localStorage, so that a reload behaves like a restart of the app.
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    photos: {
      ...fakes.photos,
      pickFromLibrary: pickPhotoFiles,
      pickLogo: pickPhotoFiles,
      takeWithCamera: pickPhotoFiles,
    },
    documentPicker: { ...fakes.documentPicker, pickFile: () => pickDocument(fakes.documentPicker) },
    sharing: { ...fakes.sharing, shareFile: addEffect(fakes.sharing.shareFile, downloadFile) },
    printing: {
      ...fakes.printing,
      printHtml: addEffect(fakes.printing.printHtml, openDocument),
      sharePdf: addEffect(fakes.printing.sharePdf, ({ html }) => openDocument(html)),
    },
    datePicker: { Picker: BrowserDatePicker },
  };
}
