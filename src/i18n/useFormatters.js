import { useLocale } from "./LocaleContext";

export default function useFormatters() {
  return useLocale().formatters;
}
