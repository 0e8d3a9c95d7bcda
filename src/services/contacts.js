import { Contact, requestPermissionsAsync } from "expo-contacts";

export const contacts = {
  /** Resolves to `{status: "picked" | "cancelled" | "denied", contact?: {name, phones, email}}`. */
  async pickContact() {
    // The picker needs no permission, but it returns only an id; reading the fields does.
    const permission = await requestPermissionsAsync();
    if (!permission.granted) return { status: "denied" };

    const contact = await Contact.presentPicker();
    if (!contact) return { status: "cancelled" };

    const [name, phones, emails] = await Promise.all([
      contact.getFullName(),
      contact.getPhones(),
      contact.getEmails(),
    ]);
    return {
      status: "picked",
      contact: {
        name: name ?? "",
        phones: [...new Set(phones.map((phone) => phone.number).filter(Boolean))],
        email: emails[0]?.address ?? null,
      },
    };
  },
};
