import { useTranslation } from "react-i18next";

import { useCharges } from "../../../api/charges";
import EmptyState from "../../../components/common/EmptyState";
import PagedList from "../../../components/common/PagedList";
import Screen from "../../../components/common/Screen";
import DueChargeRow from "./DueChargeRow";

export default function DueChargesScreen() {
  const { t } = useTranslation();
  const query = useCharges({ isDue: true });
  return (
    <Screen title={t("rentals.today.dueTitle")}>
      <PagedList
        query={query}
        renderItem={({ item }) => <DueChargeRow charge={item} />}
        emptyState={<EmptyState icon="checkmark-done-outline" title={t("rentals.today.empty")} />}
      />
    </Screen>
  );
}
