import { parsePhoneNumberFromString } from "libphonenumber-js/min";

/** Returns the international digits that WhatsApp expects, or null for an incomplete `phone`. */
export function toWhatsAppNumber(phone, country) {
  const parsedPhone = parsePhoneNumberFromString(phone, country);
  if (!parsedPhone?.isPossible()) return null;
  const { countryCallingCode, nationalNumber } = parsedPhone;
  // Argentine mobiles need a 9 after the country code, and are often typed without their 15.
  const needsMobilePrefix = countryCallingCode === "54" && !nationalNumber.startsWith("9");
  return `${countryCallingCode}${needsMobilePrefix ? "9" : ""}${nationalNumber}`;
}

export function buildWhatsAppUrl(phone, country, message) {
  const number = toWhatsAppNumber(phone, country);
  if (!number) return null;
  return `https://wa.me/${number}${message ? `?text=${encodeURIComponent(message)}` : ""}`;
}

/** A phone that a spreadsheet stored as a number has lost its leading 0 or +. */
function restoreDialPrefix(phone, country) {
  const parsedPhone = /^[1-9]\d+$/.test(phone) && parsePhoneNumberFromString(phone, country);
  return parsedPhone && parsedPhone.isValid() ? parsedPhone.formatNational() : phone;
}

export function buildCallUrl(phone, country) {
  return `tel:${restoreDialPrefix(phone, country).replace(/[^\d+]/g, "")}`;
}

/** An address may contain "?" or "&", which would otherwise start mailto's header fields. */
export function buildMailUrl(email, message) {
  const address = email.split("@").map(encodeURIComponent).join("@");
  return `mailto:${address}${message ? `?body=${encodeURIComponent(message)}` : ""}`;
}
