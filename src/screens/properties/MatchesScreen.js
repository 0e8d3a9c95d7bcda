import { useTranslation } from "react-i18next";

import { useMatches } from "../../api/matches";
import EmptyState from "../../components/common/EmptyState";
import PagedList from "../../components/common/PagedList";
import Screen from "../../components/common/Screen";
import MatchRow from "../../components/records/MatchRow";
import useMarkSeenOnLeave from "../../components/records/useMarkSeenOnLeave";
import useFormatters from "../../i18n/useFormatters";
import { spacing } from "../../styles/theme";
import PartnerMatchesSection from "../sharing/PartnerMatchesSection";

function getSubject({ propertyId, clientId }) {
  if (propertyId) return "client";
  return clientId ? "property" : "both";
}

export default function MatchesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { propertyId, clientId } = route.params ?? {};
  const query = useMatches({ propertyId, clientId });
  const subject = getSubject({ propertyId, clientId });
  const [firstMatch] = query.items;
  const subtitles = { client: firstMatch?.property.address, property: firstMatch?.client.name };
  useMarkSeenOnLeave({ propertyId, clientId }, query.items);

  return (
    <Screen
      title={t(propertyId ? "properties.matches.clientsTitle" : "properties.matches.title")}
      subtitle={subtitles[subject]}
    >
      <PagedList
        query={query}
        dividerInset={propertyId ? undefined : spacing.md}
        title={t("properties.matches.count", {
          count: query.totalCount,
          total: formatCount(query.totalCount),
        })}
        renderItem={({ item }) => <MatchRow match={item} subject={subject} />}
        footer={clientId && <PartnerMatchesSection clientId={clientId} />}
        emptyState={
          <EmptyState
            icon="sparkles-outline"
            title={t("properties.matches.emptyTitle")}
            message={t("properties.matches.emptyMessage")}
            actionLabel={t(clientId ? "properties.list.add" : "properties.matches.addClient")}
            onAction={() => navigation.push(clientId ? "PropertyForm" : "ClientForm")}
          />
        }
      />
    </Screen>
  );
}
