import { createContext, useContext } from "react";

export const LocaleContext = createContext(null);

/** Returns `{language, setLanguage, country, localCurrency, enabledCurrencies, formatters}`. */
export function useLocale() {
  return useContext(LocaleContext);
}
