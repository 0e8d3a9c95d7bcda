import { useTranslation } from "react-i18next";

import OptionSheet from "../../components/modals/OptionSheet";
import { useLocale } from "../../i18n/LocaleContext";

// Each name is in its own language, so that a user who cannot read the current one finds theirs.
const LANGUAGE_OPTIONS = [
  { value: "es", label: "Español" },
  { value: "en", label: "English" },
];

export default function LanguageSheet({ onClose }) {
  const { t } = useTranslation();
  const { language, setLanguage } = useLocale();
  return (
    <OptionSheet
      title={t("settings.language.title")}
      options={LANGUAGE_OPTIONS}
      value={language}
      onSelect={setLanguage}
      onClose={onClose}
    />
  );
}
