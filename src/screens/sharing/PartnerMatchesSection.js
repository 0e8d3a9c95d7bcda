import { useTranslation } from "react-i18next";

import { useSharedProperties } from "../../api/sharing";
import ExpandableRows from "../../components/common/ExpandableRows";
import Section from "../../components/common/Section";
import useFormatters from "../../i18n/useFormatters";
import { useHasPermission } from "../../stores/session";
import ReceivedRow from "./received/ReceivedRow";

/** The partners' properties that fit a client. It renders nothing when there are none. */
export default function PartnerMatchesSection({ clientId }) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const query = useSharedProperties({ clientId }, { enabled: useHasPermission("sales") });
  if (query.items.length === 0) return null;

  return (
    <Section title={t("sharing.received.matches")} count={formatCount(query.totalCount)}>
      <ExpandableRows
        query={query}
        renderRow={(property) => <ReceivedRow key={property.id} property={property} />}
      />
    </Section>
  );
}
