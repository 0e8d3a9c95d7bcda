import { useTranslation } from "react-i18next";

import DetailRow from "../../../components/common/DetailRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import useFormatters from "../../../i18n/useFormatters";
import { spacing } from "../../../styles/theme";

export default function FactsSection({ property }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const facts = [
    [t("properties.detail.referenceNumber"), property.referenceNumber],
    [t("properties.fields.bathroomCount"), property.bathroomCount],
    [t("properties.fields.agent"), property.agentName],
    [
      t("properties.detail.website"),
      t(property.publishWeb ? "properties.detail.published" : "properties.detail.notPublished"),
    ],
    [
      t("properties.detail.partners"),
      t(property.shared ? "properties.detail.shared" : "properties.detail.notShared"),
    ],
    [t("properties.detail.createdAt"), formatDate(property.createdAt)],
  ];

  return (
    <Section title={t("properties.detail.facts")}>
      <RowGroup dividerInset={spacing.lg}>
        {facts
          .filter(([, value]) => value != null)
          .map(([label, value]) => (
            <DetailRow key={label} label={label} value={value} />
          ))}
      </RowGroup>
    </Section>
  );
}
