import { computeLineAmount } from "./lineAmount";

test("converts pesos to UF", () => {
  const values = { amount: 85000, currency: "CLP", exchangeRate: 38429.08 };
  expect(computeLineAmount(values, "CLF")).toBe(2.2119);
});

test("keeps an amount in the charge's currency", () => {
  const values = { amount: 2.5, currency: "CLF", exchangeRate: 38429.08 };
  expect(computeLineAmount(values, "CLF")).toBe(2.5);
});
