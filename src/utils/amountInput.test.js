import { formatNumberInput, parseAmountInput, regroupAmountText } from "./amountInput";

function typeKeys(keys) {
  return Array.from(keys).reduce((text, key) => regroupAmountText(text, text + key), "");
}

test.each([
  ["185000", "185.000", 185000],
  ["1.250.000", "1.250.000", 1250000],
  ["1250,5", "1.250,5", 1250.5],
  ["1250.50", "1.250.50", 1250.5],
  ["15.5", "15.5", 15.5],
  ["350,000", "350,000", 350000],
  ["0,5", "0,5", 0.5],
  ["U$S 185.000", "U$S 185.000", 185000],
  ["2 palos", "2 palos", 2000000],
])("typing %s shows %s and has the value %d", (keys, expectedText, expectedAmount) => {
  const text = typeKeys(keys);

  expect(text).toBe(expectedText);
  expect(parseAmountInput(text, "ARS").amount).toBe(expectedAmount);
});

test("a backspace regroups the digits instead of creating decimals", () => {
  expect(regroupAmountText("1.250", "1.25")).toBe("125");
});

test("a pasted decimal replaces grouped text unchanged", () => {
  expect(regroupAmountText("1.250", "1.5")).toBe("1.5");
});

test("a value with three decimals survives formatting and parsing", () => {
  expect(parseAmountInput(formatNumberInput(15.125), "CLP").amount).toBe(15.125);
});
