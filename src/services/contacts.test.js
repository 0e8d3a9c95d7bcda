import { Contact, requestPermissionsAsync } from "expo-contacts";

import { contacts } from "./contacts";

jest.mock("expo-contacts", () => ({
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => requestPermissionsAsync.mockResolvedValue({ granted: true }));

test("returns the name, the distinct phones and the first e-mail address", async () => {
  Contact.presentPicker.mockResolvedValue({
    getFullName: async () => "Ana Núñez",
    getPhones: async () => [{ number: "094 231 234" }, { number: "094 231 234" }, {}],
    getEmails: async () => [{ address: "ana@example.com" }, { address: "work@example.com" }],
  });

  expect(await contacts.pickContact()).toEqual({
    status: "picked",
    contact: { name: "Ana Núñez", phones: ["094 231 234"], email: "ana@example.com" },
  });
});

test("reports a closed picker as cancelled", async () => {
  Contact.presentPicker.mockResolvedValue(null);

  expect(await contacts.pickContact()).toEqual({ status: "cancelled" });
});

test("reports a denied permission", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await contacts.pickContact()).toEqual({ status: "denied" });
});
