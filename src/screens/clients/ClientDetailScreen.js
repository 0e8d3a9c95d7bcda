import { useTranslation } from "react-i18next";

import { useClientWithFallback } from "../../api/clients";
import Card from "../../components/common/Card";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import PartialRecordNotice from "../../components/records/PartialRecordNotice";
import AgendaSection from "../agenda/AgendaSection";
import DealsSection from "../deals/DealsSection";
import LeasesSection from "../rentals/leases/LeasesSection";
import PartnerMatchesSection from "../sharing/PartnerMatchesSection";
import ClientActions from "./detail/ClientActions";
import ClientIdentity from "./detail/ClientIdentity";
import ClientStage from "./detail/ClientStage";
import ClientTabs from "./detail/ClientTabs";
import CompactClientDetail from "./detail/CompactClientDetail";
import DeleteClientButton from "./detail/DeleteClientButton";
import InterestsSection from "./detail/InterestsSection";
import MatchedPropertiesSection from "./detail/MatchedPropertiesSection";
import OwnedPropertiesSection from "./detail/OwnedPropertiesSection";

export default function ClientDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const query = useClientWithFallback(clientId);
  const editAction = {
    icon: "create-outline",
    label: t("common.edit"),
    onPress: () => navigation.push("ClientForm", { clientId }),
  };

  if (query.compactRecord) {
    return <CompactClientDetail client={query.compactRecord} onRetry={query.refresh} />;
  }

  return (
    <Screen
      headerActions={query.data && [editAction]}
      headerContent={query.data && <ClientIdentity client={query.data} />}
    >
      <ScrollContent overlap>
        <QueryState query={query}>
          {(client) => (
            <>
              <Card>
                <ClientActions client={client} />
                <ClientStage client={client} />
              </Card>
              {query.isListSnapshot && <PartialRecordNotice onRetry={query.refresh} />}
              <DealsSection scope={{ clientId: client.id }} />
              <LeasesSection clientId={client.id} />
              <InterestsSection client={client} />
              <MatchedPropertiesSection client={client} />
              <PartnerMatchesSection clientId={client.id} />
              <OwnedPropertiesSection client={client} />
              <AgendaSection clientId={client.id} />
              <ClientTabs client={client} />
              <DeleteClientButton client={client} />
            </>
          )}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
