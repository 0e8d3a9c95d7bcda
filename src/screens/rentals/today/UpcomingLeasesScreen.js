import { useTranslation } from "react-i18next";

import { useLeases } from "../../../api/leases";
import EmptyState from "../../../components/common/EmptyState";
import PagedList from "../../../components/common/PagedList";
import Screen from "../../../components/common/Screen";
import UpcomingLeaseRow from "./UpcomingLeaseRow";

export default function UpcomingLeasesScreen({ route }) {
  const { t } = useTranslation();
  const { event } = route.params;
  const query = useLeases({ upcoming: event });
  return (
    <Screen title={t(`rentals.today.upcoming.${event}`)}>
      <PagedList
        query={query}
        renderItem={({ item }) => <UpcomingLeaseRow lease={item} event={event} />}
        emptyState={<EmptyState icon="checkmark-done-outline" title={t("rentals.today.empty")} />}
      />
    </Screen>
  );
}
