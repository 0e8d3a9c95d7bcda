import { useTranslation } from "react-i18next";

import Badge from "../../../components/common/Badge";
import ListRow from "../../../components/common/ListRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import { joinParts } from "../../../utils/text";

export default function LocationSection({ property }) {
  const { t } = useTranslation();
  return (
    <Section title={t("properties.detail.location")}>
      <RowGroup>
        <ListRow
          icon="location-outline"
          title={joinParts([property.address, property.unitNumber], ", ")}
          titleAccessory={
            property.lat == null && (
              <Badge tone="attention" label={t("properties.detail.noLocation")} />
            )
          }
          subtitle={property.zone}
        />
      </RowGroup>
    </Section>
  );
}
