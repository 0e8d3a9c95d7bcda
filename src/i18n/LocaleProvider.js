import { useEffect, useMemo, useState } from "react";
import { I18nextProvider } from "react-i18next";

import { LOCAL_CURRENCIES } from "../utils/money";
import { createFormatters } from "./createFormatters";
import { createI18n, LANGUAGES } from "./createI18n";
import { LocaleContext } from "./LocaleContext";

const LANGUAGE_STORAGE_KEY = "language";
const SIGNED_OUT_AGENCY = {
  country: "AR",
  timeZone: "America/Argentina/Buenos_Aires",
  enabledCurrencies: ["ARS", "USD"],
};

export default function LocaleProvider({ agency, storage, children }) {
  const { country, timeZone, enabledCurrencies } = agency ?? SIGNED_OUT_AGENCY;
  const [language, setLanguage] = useState("es");

  useEffect(() => {
    storage.getItem(LANGUAGE_STORAGE_KEY).then((storedLanguage) => {
      if (LANGUAGES.includes(storedLanguage)) setLanguage(storedLanguage);
    });
  }, [storage]);

  const i18n = useMemo(() => createI18n(language, country), [language, country]);
  const locale = useMemo(
    () => ({
      language,
      country,
      enabledCurrencies,
      localCurrency: LOCAL_CURRENCIES[country],
      formatters: createFormatters({ t: i18n.t, language, country, timeZone }),
      setLanguage(nextLanguage) {
        setLanguage(nextLanguage);
        return storage.setItem(LANGUAGE_STORAGE_KEY, nextLanguage);
      },
    }),
    [i18n, language, country, timeZone, enabledCurrencies, storage],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext.Provider value={locale}>{children}</LocaleContext.Provider>
    </I18nextProvider>
  );
}
