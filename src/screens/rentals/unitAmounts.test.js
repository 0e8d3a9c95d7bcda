import { convertToChargeCurrency } from "./unitAmounts";

test("converts pesos to UF", () => {
  const values = { amount: 85000, currency: "CLP", exchangeRate: 38429.08 };
  expect(convertToChargeCurrency(values, "CLF")).toBe(2.2119);
});

test("keeps an amount in the charge's currency", () => {
  const values = { amount: 2.5, currency: "CLF", exchangeRate: 38429.08 };
  expect(convertToChargeCurrency(values, "CLF")).toBe(2.5);
});

test("takes the balance in pesos as the whole balance", () => {
  const values = { amount: 25695.21, currency: "UYU", exchangeRate: 6.4238 };
  expect(convertToChargeCurrency(values, "UYI", 4000.001)).toBe(4000.001);
});
