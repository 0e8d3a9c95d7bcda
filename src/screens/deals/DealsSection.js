import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useDeals } from "../../api/deals";
import RecordSection from "../../components/common/RecordSection";
import { useHasPermission } from "../../stores/session";
import DealRow from "./DealRow";

/** The deals of `scope`, which is `{propertyId}` or `{clientId}`. */
export default function DealsSection({ scope, canAdd = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDeals(scope, { enabled: useHasPermission("sales") });

  return (
    <RecordSection
      title={t("deals.entry.title")}
      query={query}
      addLabel={t("deals.add")}
      onAdd={canAdd ? () => navigation.push("DealForm", scope) : undefined}
      renderRow={(deal) => (
        <DealRow key={deal.id} deal={deal} subject={scope.propertyId ? "client" : "property"} />
      )}
    />
  );
}
