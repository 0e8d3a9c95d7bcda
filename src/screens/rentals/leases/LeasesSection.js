import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useLeases } from "../../../api/leases";
import ExpandableRows from "../../../components/common/ExpandableRows";
import ListRow from "../../../components/common/ListRow";
import Section from "../../../components/common/Section";
import { useHasPermission } from "../../../stores/session";
import { isRentable } from "../../../utils/rentals";
import LeaseRow from "./LeaseRow";

function LeaseRows({ filters, onAdd }) {
  const { t } = useTranslation();
  const query = useLeases(filters);
  if (query.items.length === 0 && !onAdd) return null;
  return (
    <Section
      title={t("rentals.sections.leases")}
      actionLabel={t("common.add")}
      actionAccessibilityLabel={t("rentals.leases.add")}
      onAction={onAdd}
    >
      <ExpandableRows
        query={query}
        renderRow={(lease) => <LeaseRow key={lease.id} lease={lease} />}
        emptyRow={
          <ListRow icon="key-outline" tone="neutral" title={t("rentals.leases.emptyTitle")} />
        }
      />
    </Section>
  );
}

/** The leases of `property` or of `clientId`, for their detail screens. */
export default function LeasesSection({ property, clientId }) {
  const navigation = useNavigation();
  if (!useHasPermission("rentals")) return null;
  const openForm = () => navigation.push("LeaseForm", { propertyId: property.id });
  return (
    <LeaseRows
      filters={{ propertyId: property?.id, clientId }}
      onAdd={property && isRentable(property) ? openForm : undefined}
    />
  );
}
