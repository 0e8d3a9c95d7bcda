import { useGeocode } from "../../api/search";
import useDebouncedValue from "../../utils/useDebouncedValue";

const TYPING_PAUSE_MS = 500;

/** Geocodes `text` once typing pauses. `answer` never belongs to an earlier text. */
export default function useAddressLookup(text) {
  const pausedText = useDebouncedValue(text, TYPING_PAUSE_MS);
  const { data, error, isLoading, refresh } = useGeocode(pausedText);
  const isTyping = text !== pausedText;
  const isNotFound = error?.status === 404;
  return {
    answer: isTyping ? undefined : data,
    isLoading: isTyping || isLoading,
    isNotFound: !isTyping && isNotFound,
    error: isTyping || isNotFound ? null : error,
    retry: refresh,
  };
}
