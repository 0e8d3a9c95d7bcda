import { formatCompactNumber, formatMoney } from "./money";

test.each([
  [620000, "ARS", "AR", "$ 620.000"],
  [1250.5, "UYU", "UY", "$ 1.250,50"],
  [450000, "CLP", "CL", "$450.000"],
  [12500000000, "PYG", "PY", "Gs. 12.500.000.000"],
  [185000, "USD", "AR", "USD 185.000"],
  [65000, "UYU", "AR", "UYU 65.000"],
  [15.5, "CLF", "CL", "UF 15,5"],
  [-1500, "ARS", "AR", "-$ 1.500"],
  [1.005, "USD", "UY", "USD 1,01"],
  [-0.001, "USD", "UY", "USD 0"],
])("formatMoney(%d, %s, %s) is %s", (amount, currency, country, expected) => {
  expect(formatMoney(amount, currency, country)).toBe(expected);
});

test.each([
  [3100, "3.100"],
  [185000, "185 mil"],
  [999900, "1 M"],
  [1620000, "1,6 M"],
])("formatCompactNumber(%d) is %s", (value, expected) => {
  expect(formatCompactNumber(value, "mil")).toBe(expected);
});
