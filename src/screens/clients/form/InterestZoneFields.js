import { useTranslation } from "react-i18next";

import { useZones } from "../../../api/interests";
import TagsField from "../../../components/forms/TagsField";

/** Where the client is looking. Takes the props of InterestFields. */
export default function InterestZoneFields({ form, prefix }) {
  const { t } = useTranslation();
  const { items: knownZones } = useZones();
  return (
    <TagsField
      control={form.control}
      name={`${prefix}zones`}
      label={t("clients.interest.zones")}
      placeholder={t("clients.interest.zonesPlaceholder")}
      suggestions={knownZones}
    />
  );
}
