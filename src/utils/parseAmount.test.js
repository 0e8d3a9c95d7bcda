import amountVectors from "../../test-vectors/amounts.json";
import { parseAmount, parseDecimal } from "./parseAmount";

describe("parseAmount", () => {
  test.each(amountVectors)("parses '$text'", ({ text, localCurrency, amount, currency, error }) => {
    expect(parseAmount(text, localCurrency)).toEqual(error ? null : { amount, currency });
  });

  test("rejects text above the length limit", () => {
    expect(parseAmount("1".repeat(61), "ARS")).toBeNull();
  });
});

test("parseDecimal never reads a lone separator as thousands", () => {
  expect(parseDecimal("9023.973")).toBe(9023.973);
  expect(parseDecimal("1,250")).toBe(1.25);
});

test("parseDecimal reads the last of two separators as the decimal one", () => {
  expect(parseDecimal("38.429,08")).toBe(38429.08);
});
