import { useTranslation } from "react-i18next";

import DetailRow from "../../../components/common/DetailRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import useFormatters from "../../../i18n/useFormatters";
import { spacing } from "../../../styles/theme";

export default function ListingFactsSection({ property }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Section title={t("properties.detail.facts")}>
      <RowGroup dividerInset={spacing.lg}>
        <DetailRow label={t("sharing.detail.reference")} value={property.referenceNumber} />
        {property.bathroomCount != null && (
          <DetailRow label={t("properties.fields.bathroomCount")} value={property.bathroomCount} />
        )}
        <DetailRow label={t("sharing.detail.updated")} value={formatDate(property.updatedAt)} />
      </RowGroup>
    </Section>
  );
}
