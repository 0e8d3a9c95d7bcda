import { createInstance } from "i18next";

import { areas } from "./areas";
import { localizeTemplate } from "./vocabulary";

export const LANGUAGES = ["es", "en"];

function mapStrings(node, transform) {
  if (typeof node === "string") return transform(node);
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, mapStrings(child, transform)]),
  );
}

/** Markers are resolved before interpolation, so brackets in a user's text stay unchanged. */
export function buildTranslations(language, country) {
  const translations = { errors: {}, writeTypes: {}, writeFields: {} };
  for (const [areaName, files] of Object.entries(areas)) {
    const { errors, writeTypes, writeFields, ...strings } = files[language];
    translations[areaName] = strings;
    Object.assign(translations.errors, errors);
    Object.assign(translations.writeTypes, writeTypes);
    Object.assign(translations.writeFields, writeFields);
  }
  return mapStrings(translations, (template) => localizeTemplate(template, country));
}

export function createI18n(language, country) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: buildTranslations(language, country) } },
    interpolation: { escapeValue: false },
  });
  return i18n;
}
