import * as MailComposer from "expo-mail-composer";

import { mail } from "./mail";

jest.mock("expo-mail-composer", () => ({ composeAsync: jest.fn() }));

const draft = { subject: "Ficha\nBcc: x", body: "Hola", attachmentUri: "file:///cache/Ficha.pdf" };

test("opens a plain-text draft with the attachment and a one-line subject", async () => {
  MailComposer.composeAsync.mockResolvedValue({ status: "sent" });

  await mail.openDraft({ ...draft, recipient: "ana@example.com" });

  expect(MailComposer.composeAsync).toHaveBeenCalledWith({
    recipients: ["ana@example.com"],
    subject: "Ficha Bcc: x",
    body: "Hola",
    attachments: ["file:///cache/Ficha.pdf"],
  });
});

test.each([
  ["sent", true],
  ["undetermined", true],
  ["saved", false],
  ["cancelled", false],
])("resolves the status %s as %s", async (status, expected) => {
  MailComposer.composeAsync.mockResolvedValue({ status });

  await expect(mail.openDraft(draft)).resolves.toBe(expected);
});
