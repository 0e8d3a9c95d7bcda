/** A call's result is free text. These one-tap results are stored by key, in every language. */
export const CALL_RESULT_PRESETS = [
  "interested",
  "wantsVisit",
  "askedForDetails",
  "noAnswer",
  "notInterested",
];

export function formatCallResult(t, result) {
  return CALL_RESULT_PRESETS.includes(result) ? t(`calls.results.${result}`) : result;
}
