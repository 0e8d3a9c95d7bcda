import * as Sharing from "expo-sharing";
import { Share } from "react-native";

import { fileContents } from "../../tests/support/fileSystemMock";
import { sharing } from "./sharing";

jest.mock("expo-file-system", () => require("../../tests/support/fileSystemMock"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

beforeEach(() => fileContents.clear());

test("writes the file and shares it with its MIME type", async () => {
  await sharing.shareFile({ name: "gastos.csv", mimeType: "text/csv", text: "a;b" });

  expect(fileContents.get("file:///cache/gastos.csv")).toBe("a;b");
  expect(Sharing.shareAsync).toHaveBeenCalledWith("file:///cache/gastos.csv", {
    mimeType: "text/csv",
    dialogTitle: "gastos.csv",
  });
});

test("replaces path separators in the file name", async () => {
  await sharing.shareFile({ name: "Rivera s/n #4.csv", mimeType: "text/csv", text: "" });

  expect([...fileContents.keys()]).toEqual(["file:///cache/Rivera s-n -4.csv"]);
});

test("shares text as the message, the only field that both platforms read", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await sharing.shareText("Hola");

  expect(share).toHaveBeenCalledWith({ message: "Hola" });
});
