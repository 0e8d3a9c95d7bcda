import * as Print from "expo-print";
import * as Sharing from "expo-sharing";
import { Platform } from "react-native";

import { fileContents } from "../../tests/support/fileSystemMock";
import { printing } from "./printing";

jest.mock("expo-file-system", () => require("../../tests/support/fileSystemMock"));
jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  fileContents.clear();
  Print.printToFileAsync.mockImplementation(async ({ html }) => {
    fileContents.set("file:///cache/Print/1.pdf", html);
    return { uri: "file:///cache/Print/1.pdf" };
  });
});

test("shares a PDF under the given name", async () => {
  await printing.sharePdf({ html: "<p>Recibo</p>", name: "Recibo 12" });

  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    "file:///cache/Recibo 12.pdf",
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});

test("replaces an earlier PDF of the same name", async () => {
  fileContents.set("file:///cache/Ficha.pdf", "previous");

  const uri = await printing.createPdf({ html: "current", name: "Ficha.pdf" });

  expect(fileContents.get(uri)).toMatch(/^current/);
});

test("sets the margins on iOS and a fixed text size on Android", async () => {
  await printing.createPdf({ html: "<p>Ficha</p>", name: "Ficha" });

  const expectedOptions = Platform.select({
    ios: {
      html: "<p>Ficha</p><style>@page { margin: 0; }</style>",
      margins: { top: 32, right: 32, bottom: 32, left: 32 },
    },
    android: { html: "<p>Ficha</p>", textZoom: 100 },
  });
  expect(Print.printToFileAsync).toHaveBeenLastCalledWith({
    width: 595,
    height: 842,
    ...expectedOptions,
  });
});

test("resolves when the user closes the iOS print dialog", async () => {
  Print.printAsync.mockRejectedValue({ code: "ERR_PRINT_INCOMPLETE" });

  await expect(printing.printHtml("<p></p>")).resolves.toBeUndefined();
});

test("rejects on any other print error", async () => {
  Print.printAsync.mockRejectedValue(new Error("Printing failed"));

  await expect(printing.printHtml("<p></p>")).rejects.toThrow("Printing failed");
});
