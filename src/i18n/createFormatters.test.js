import { createFormatters } from "./createFormatters";
import { createI18n } from "./createI18n";

// 23:00 on 11 January in Montevideo.
const NOW = Date.parse("2027-01-12T02:00:00Z");

function createTestFormatters(language) {
  const { t } = createI18n(language, "UY");
  return createFormatters({
    t,
    language,
    country: "UY",
    timeZone: "America/Montevideo",
    getNow: () => NOW,
  });
}

test.each([
  ["formatLongDate", "2027-01-11", "Hoy, 11 de enero"],
  ["formatDay", "2027-01-12", "mañana"],
  ["formatDate", "2026-12-07", "7 dic 2026"],
  ["formatDateTime", "2027-01-11T02:12:00Z", "ayer 23:12"],
  ["formatRelativeTime", "2027-01-12T01:40:00Z", "hace 20 min"],
  ["formatPeriod", "2027-01", "Enero 2027"],
  ["formatCount", 500, "500+"],
])("%s(%s) is %s", (formatterName, value, expected) => {
  expect(createTestFormatters("es")[formatterName](value)).toBe(expected);
});

test("dates follow the selected language", () => {
  expect(createTestFormatters("en").formatLongDate("2027-03-05")).toBe("March 5");
});
