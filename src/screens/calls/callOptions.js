import { buildOptions } from "../../i18n/buildOptions";
import { CALL_RESULT_PRESETS } from "../../utils/callResults";

export const CALL_DIRECTIONS = ["in", "out"];

export function buildResultOptions(t) {
  return buildOptions(t, "calls.results", CALL_RESULT_PRESETS);
}
