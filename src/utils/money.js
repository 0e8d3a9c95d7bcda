export const LOCAL_CURRENCIES = { AR: "ARS", UY: "UYU", CL: "CLP", PY: "PYG" };

const LOCAL_PREFIXES = { AR: "$ ", UY: "$ ", CL: "$", PY: "Gs. " };
const CURRENCY_LABELS = { CLF: "UF", UYI: "UI" };
const DECIMAL_COUNTS = { CLP: 0, PYG: 0, CLF: 4, UYI: 4 };

export function getCurrencyLabel(currency) {
  return CURRENCY_LABELS[currency] ?? currency;
}

export function buildCurrencyOptions(currencies) {
  return currencies.map((value) => ({ value, label: getCurrencyLabel(value) }));
}

export function getDecimalCount(currency) {
  return DECIMAL_COUNTS[currency] ?? 2;
}

/** Rounds half away from zero. `toPrecision` removes the binary error of values such as 1.005. */
export function roundDecimal(value, decimalCount) {
  const factor = 10 ** decimalCount;
  const roundedValue = Math.round(Number((Math.abs(value) * factor).toPrecision(15))) / factor;
  return value < 0 && roundedValue > 0 ? -roundedValue : roundedValue;
}

export function groupThousands(digits) {
  return digits.replace(/\B(?=(\d{3})+$)/g, ".");
}

/** Formats without `Intl`, whose output under Hermes depends on the operating system. */
export function formatNumber(value, maxDecimalCount = 2) {
  const roundedValue = roundDecimal(value, maxDecimalCount);
  const [integerDigits, decimals = ""] = Math.abs(roundedValue).toFixed(maxDecimalCount).split(".");
  const fraction = decimals.replace(/0+$/, "");
  return `${roundedValue < 0 ? "-" : ""}${groupThousands(integerDigits)}${fraction && `,${fraction}`}`;
}

/** Formats `amount` without a currency prefix. Cents have two digits or none. */
function formatAmount(amount, currency) {
  const decimalCount = getDecimalCount(currency);
  const text = formatNumber(amount, decimalCount);
  return decimalCount === 2 && /,\d$/.test(text) ? `${text}0` : text;
}

/** Only the local currency of `country` gets a symbol; every other currency shows its code. */
export function formatMoney(amount, currency, country) {
  const prefix =
    currency === LOCAL_CURRENCIES[country]
      ? LOCAL_PREFIXES[country]
      : `${getCurrencyLabel(currency)} `;
  const text = formatAmount(amount, currency);
  return text.startsWith("-") ? `-${prefix}${text.slice(1)}` : `${prefix}${text}`;
}

/** Abbreviates `value` for chart labels and map pins: "185 mil", "1,6 M". */
export function formatCompactNumber(value, thousandSuffix) {
  const thousandCount = Math.abs(value) / 1000;
  if (thousandCount >= 999.5) return `${formatNumber(value / 1e6, 1)} M`;
  if (thousandCount >= 10) return `${formatNumber(value / 1000, 0)} ${thousandSuffix}`;
  return formatNumber(value, 0);
}
