export const CALL_DIRECTIONS = ["in", "out"];

const RESULT_PRESETS = ["interested", "wantsVisit", "askedForDetails", "noAnswer", "notInterested"];

/** A result is free text, so a preset's value is its label. */
export function buildResultOptions(t) {
  return RESULT_PRESETS.map((preset) => {
    const label = t(`calls.results.${preset}`);
    return { value: label, label };
  });
}
