import { createFakeDocumentPicker } from "./createFakeDocumentPicker";
import { createFakeLocation } from "./createFakeLocation";
import { createFakeNetwork } from "./createFakeNetwork";
import { createFakePhotos } from "./createFakePhotos";
import { createFakeReminders } from "./createFakeReminders";
import { createFakeStorage } from "./createFakeStorage";
import FakeDatePicker from "./FakeDatePicker";
import FakeMap from "./FakeMap";

function createFakeContacts() {
  const contacts = {
    result: {
      status: "picked",
      contact: { name: "Valeria Ortiz", phones: ["11 5555-0142"], email: "valeria@example.com" },
    },
    pickContact: async () => contacts.result,
  };
  return contacts;
}

/**
 * Builds the counterpart of `createDeviceServices` for Jest and the browser preview.
 *
 * A method that only has a side effect appends its argument to `calls.<method name>`, for example
 * `calls.openUrl`.
 */
export function createFakeServices({ apiUrl, ...overrides } = {}) {
  const calls = {};

  function recordCalls(methodName, result) {
    calls[methodName] = [];
    return async (argument) => {
      calls[methodName].push(argument);
      return result;
    };
  }

  return {
    calls,
    apiUrl,
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    network: createFakeNetwork(),
    photos: createFakePhotos(),
    contacts: createFakeContacts(),
    reminders: createFakeReminders(),
    documentPicker: createFakeDocumentPicker(),
    links: { openUrl: recordCalls("openUrl", true), openSettings: recordCalls("openSettings") },
    location: createFakeLocation(),
    map: {
      isAvailable: true,
      View: FakeMap,
      buildDirectionsUrl: (destination) => `maps:?daddr=${encodeURIComponent(destination)}`,
    },
    clipboard: { copyText: recordCalls("copyText") },
    sharing: { shareText: recordCalls("shareText"), shareFile: recordCalls("shareFile") },
    printing: {
      printHtml: recordCalls("printHtml"),
      sharePdf: recordCalls("sharePdf"),
      createPdf: recordCalls("createPdf", "file:///cache/document.pdf"),
    },
    mail: { isAvailable: async () => true, openDraft: recordCalls("openDraft", true) },
    haptics: {
      notifySuccess: recordCalls("notifySuccess"),
      notifyError: recordCalls("notifyError"),
      notifySelection: recordCalls("notifySelection"),
    },
    datePicker: { Picker: FakeDatePicker },
    ...overrides,
  };
}
