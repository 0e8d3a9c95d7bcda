import { useTranslation } from "react-i18next";

import { useZones } from "../../../api/interests";
import TagsField from "../../../components/forms/TagsField";
import AreaField from "../../../components/location/AreaField";

/** Where the client is looking. `areaLabel` names the center of the initial radius. */
export default function InterestZoneFields({ form, prefix, areaLabel }) {
  const { t } = useTranslation();
  const { items: knownZones } = useZones();
  return (
    <>
      <TagsField
        control={form.control}
        name={`${prefix}zones`}
        label={t("clients.interest.zones")}
        placeholder={t("clients.interest.zonesPlaceholder")}
        suggestions={knownZones}
      />
      <AreaField
        form={form}
        prefix={prefix}
        initialLabel={areaLabel}
        hint={t("search.area.interestHint")}
      />
    </>
  );
}
