import { buildCallUrl, buildWhatsAppUrl, toWhatsAppNumber } from "./phones";

test.each([
  ["0351 15 234-5678", "AR", "5493512345678"],
  ["11 5555-1234", "AR", "5491155551234"],
  ["+54 9 11 5555-1234", "UY", "5491155551234"],
  ["094 231 234", "UY", "59894231234"],
  ["9 8765 4321", "CL", "56987654321"],
  ["0981 123 456", "PY", "595981123456"],
  ["123", "AR", null],
])("toWhatsAppNumber(%s, %s) is %s", (phone, country, expected) => {
  expect(toWhatsAppNumber(phone, country)).toBe(expected);
});

test("buildWhatsAppUrl encodes the message", () => {
  expect(buildWhatsAppUrl("094 231 234", "UY", "a & b")).toBe(
    "https://wa.me/59894231234?text=a%20%26%20b",
  );
});

test.each([
  ["94231234", "UY", "tel:094231234"],
  ["981123456", "PY", "tel:0981123456"],
  ["56987654321", "CL", "tel:987654321"],
  ["5491155556666", "AR", "tel:0111555556666"],
  ["4771-2233", "AR", "tel:47712233"],
  ["+598 94 231 234", "AR", "tel:+59894231234"],
])("buildCallUrl dials %s in %s as %s", (phone, country, expected) => {
  expect(buildCallUrl(phone, country)).toBe(expected);
});
