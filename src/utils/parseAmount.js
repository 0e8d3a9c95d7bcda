import { roundDecimal } from "./money";
import { foldText } from "./text";

const MAX_TEXT_LENGTH = 60;
const NO_PRICE_TEXTS = ["", "-", "consultar", "a consultar", "n/a", "s/d", "sin precio"];

const CURRENCY_ALIASES = {
  USD: ["usd", "u$s", "us$", "u$d", "u$", "usd$", "uss", "dolar", "dolares"],
  ARS: ["ars", "ar$", "ars$"],
  UYU: ["uyu", "$u", "uy$", "uyu$"],
  CLP: ["clp", "cl$", "clp$"],
  PYG: ["pyg", "gs", "₲", "guarani", "guaranies"],
  CLF: ["uf", "clf"],
  UYI: ["ui", "uyi"],
};
const LOCAL_CURRENCY_ALIASES = ["$", "peso", "pesos"];

const THOUSAND_PATTERN = /^(?:k|mil|lucas?)(?![a-z])/;
const MILLION_PATTERN = /^(?:m|millon|millones|palos?)(?![a-z0-9])/;
const AMOUNT_PATTERN = /^(-?)([^\d-]*)(-?)(\d(?:[\d.,]| (?=\d{3}(?!\d)))*)(.*)$/;

// Both separators, as in a published UF value: 38.429,08.
const GROUPED_DECIMAL_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?!\1)[.,]\d*$/;

function removeGroupSeparators(text, separator) {
  return text.replaceAll(separator, "");
}

/** Parses a percentage, coordinate or index value, in which a lone separator is the decimal one. */
export function parseDecimal(text) {
  const trimmedText = text.trim().replace(GROUPED_DECIMAL_PATTERN, removeGroupSeparators);
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(trimmedText)
    ? Number(trimmedText.replace(",", "."))
    : NaN;
}

/** Parses a number that may have thousands separators. Returns NaN for malformed `text`. */
export function parseGroupedNumber(text) {
  const trimmedText = text.trim();
  const match = /^(-?[1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/.exec(trimmedText);
  if (!match) return parseDecimal(trimmedText);
  const [, integerPart, , fraction] = match;
  return Number(`${integerPart.replace(/[.,]/g, "")}.${fraction ?? ""}`);
}

function findCurrency(alias, localCurrency) {
  if (LOCAL_CURRENCY_ALIASES.includes(alias)) return localCurrency;
  return Object.keys(CURRENCY_ALIASES).find((code) => CURRENCY_ALIASES[code].includes(alias));
}

function extractMultiplier(suffix) {
  const afterThousand = suffix.replace(THOUSAND_PATTERN, "").trim();
  const remainder = afterThousand.replace(MILLION_PATTERN, "").trim();
  const multiplier = (afterThousand === suffix ? 1 : 1e3) * (remainder === afterThousand ? 1 : 1e6);
  return { multiplier, remainder: remainder.replace(/^de /, "") };
}

/**
 * Parses an amount as people type it. Returns `{amount, currency}`, with null for a part that
 * `text` omits, or null when `text` is unreadable.
 */
export function parseAmount(text, localCurrency) {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const foldedText = foldText(text);
  if (NO_PRICE_TEXTS.includes(foldedText)) return { amount: null, currency: null };

  const match = AMOUNT_PATTERN.exec(foldedText.replace(/[.,]-$/, ""));
  if (!match) return null;
  const [, outerSign, prefix, innerSign, numberText, suffix] = match;
  const { multiplier, remainder } = extractMultiplier(suffix.trim());
  const value = parseGroupedNumber(numberText.replace(/ /g, ""));
  if (Number.isNaN(value) || /^[.,]/.test(prefix)) return null;

  const aliases = [prefix, remainder]
    .map((part) => part.replace(/ /g, "").replace(/([a-z])\./g, "$1"))
    .filter(Boolean);
  // In "$ 120.000 USD" the code overrides the bare sign.
  const decisiveAliases = aliases.length === 2 && aliases[0] === "$" ? [aliases[1]] : aliases;
  const currencies = decisiveAliases.map((alias) => findCurrency(alias, localCurrency));
  if (currencies.includes(undefined) || new Set(currencies).size > 1) return null;

  const sign = outerSign || innerSign ? -1 : 1;
  const amount = multiplier === 1 ? value : roundDecimal(value * multiplier, 4);
  return { amount: sign * amount, currency: currencies[0] ?? null };
}
