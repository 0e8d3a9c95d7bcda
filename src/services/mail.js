import * as MailComposer from "expo-mail-composer";

export const mail = {
  /** False on an iPhone whose Mail app has no account. */
  isAvailable: () => MailComposer.isAvailableAsync(),

  /** Resolves true unless the draft is known to be unsent. Android always reports it as sent. */
  async openDraft({ recipient, subject, body, attachmentUri }) {
    const { status } = await MailComposer.composeAsync({
      recipients: recipient ? [recipient] : [],
      subject: subject.replace(/\s+/g, " "),
      body,
      attachments: [attachmentUri],
    });
    return !["cancelled", "saved"].includes(status);
  },
};
