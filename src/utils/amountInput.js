import { formatNumber, groupThousands } from "./money";
import { parseAmount } from "./parseAmount";

const GROUPED_PATTERN = /^\d{1,3}(\.\d{3})*(,\d*)?$/;

/** Returns the characters that turn `shorterText` into `longerText` by one insertion, or null. */
function findInsertion(shorterText, longerText) {
  let index = 0;
  while (index < shorterText.length && shorterText[index] === longerText[index]) index += 1;
  const endIndex = index + longerText.length - shorterText.length;
  const isInsertion = endIndex > index && longerText.slice(endIndex) === shorterText.slice(index);
  return isInsertion ? longerText.slice(index, endIndex) : null;
}

/**
 * Regroups the thousands after digits are typed or deleted. `previousText` distinguishes a
 * backspace in "1.250" from a typed "1.25". Any other text stays as typed.
 */
export function regroupAmountText(previousText, text) {
  const isDigitEdit =
    GROUPED_PATTERN.test(previousText) &&
    (/^\d+$/.test(findInsertion(previousText, text) ?? "") ||
      findInsertion(text, previousText) !== null);
  if (!isDigitEdit && !/^\d+$/.test(text)) return text;
  const [integerDigits, fraction] = text.replace(/\./g, "").split(",");
  // A leading zero stays ungrouped, so that replacing the first digit of "100.000" keeps the rest.
  const integerText = integerDigits.startsWith("0") ? integerDigits : groupThousands(integerDigits);
  return fraction === undefined ? integerText : `${integerText},${fraction}`;
}

/** Like `parseAmount`, and also accepts "1.250.5", typed on a keypad whose decimal key is a dot. */
export function parseAmountInput(text, localCurrency) {
  return parseAmount(text.replace(/^(\d{1,3}(?:\.\d{3})+)\.(\d{0,2})$/, "$1,$2"), localCurrency);
}

/** Pads three decimals to four, because "15,125" would be parsed back as thousands. */
export function formatNumberInput(value, maxDecimalCount = 4) {
  if (!Number.isFinite(value)) return "";
  return formatNumber(value, maxDecimalCount).replace(/,\d{3}$/, "$&0");
}
