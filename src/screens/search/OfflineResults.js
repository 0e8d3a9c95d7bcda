import { useTranslation } from "react-i18next";

import { usePropertiesWithFallback } from "../../api/properties";
import RowGroup from "../../components/common/RowGroup";
import Section from "../../components/common/Section";
import PropertyRow from "../../components/records/PropertyRow";
import TruncatedListNotice from "../../components/records/TruncatedListNotice";
import { spacing } from "../../styles/theme";

const MAX_ROW_COUNT = 20;

/** Without the server, `text` can still find an address, zone or reference stored on the phone. */
export default function OfflineResults({ text }) {
  const { t } = useTranslation();
  const query = usePropertiesWithFallback({ q: text });
  if (query.items.length === 0) return <TruncatedListNotice query={query} />;

  return (
    <Section title={t("search.offlineResults")}>
      <RowGroup dividerInset={spacing.md}>
        {query.items.slice(0, MAX_ROW_COUNT).map((property) => (
          <PropertyRow key={property.id} property={property} />
        ))}
      </RowGroup>
    </Section>
  );
}
