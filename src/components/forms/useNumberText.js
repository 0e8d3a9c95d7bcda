import { useState } from "react";

/**
 * Keeps the text that was typed for a numeric `value` ("12," is not yet "12,5") until the form sets
 * another value. Unreadable text has the value NaN, and is kept so that it can be corrected.
 */
export default function useNumberText(value, formatValue) {
  const [draft, setDraft] = useState(null);
  return {
    text: draft && Object.is(draft.value, value) ? draft.text : formatValue(value),
    setText: (text, parsedValue) => setDraft({ text, value: parsedValue }),
    normalizeText: () => {
      if (!Number.isNaN(value)) setDraft(null);
    },
  };
}
