import { useTranslation } from "react-i18next";

import { useProperties } from "../../../api/properties";
import ExpandableRows from "../../../components/common/ExpandableRows";
import Section from "../../../components/common/Section";
import PropertyRow from "../../../components/records/PropertyRow";
import useFormatters from "../../../i18n/useFormatters";

export default function OwnedPropertiesSection({ client }) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const query = useProperties({ ownerClientId: client.id });

  // `propertyCount` omits a property that is still in the write queue; the list includes it.
  const propertyCount = Math.max(client.propertyCount, query.items.length);
  if (propertyCount === 0) return null;

  return (
    <Section title={t("clients.detail.ownedProperties")} count={formatCount(propertyCount)}>
      <ExpandableRows
        query={query}
        renderRow={(property) => <PropertyRow key={property.id} property={property} />}
      />
    </Section>
  );
}
