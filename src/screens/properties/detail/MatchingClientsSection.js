import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useMatches } from "../../../api/matches";
import QueryState from "../../../components/common/QueryState";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import MatchRow from "../../../components/records/MatchRow";
import NoMatchesRow from "../../../components/records/NoMatchesRow";
import useMarkSeenOnLeave from "../../../components/records/useMarkSeenOnLeave";
import useFormatters from "../../../i18n/useFormatters";

const MAX_ROW_COUNT = 4;

export default function MatchingClientsSection({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const scope = { propertyId: property.id };
  const isAvailable = property.status === "available";
  const query = useMatches(scope, { enabled: isAvailable });
  const hasHiddenMatches = query.items.length > MAX_ROW_COUNT;
  useMarkSeenOnLeave(scope, hasHiddenMatches ? [] : query.items);
  if (!isAvailable) return null;

  return (
    <Section
      title={t("properties.matches.clientsTitle")}
      count={query.totalCount > 0 && formatCount(query.totalCount)}
      actionLabel={t("properties.matches.seeAll")}
      onAction={query.items.length > 0 && (() => navigation.push("Matches", scope))}
    >
      <QueryState compact query={query}>
        {(matches) => (
          <RowGroup>
            {matches.slice(0, MAX_ROW_COUNT).map((match) => (
              <MatchRow key={match.id} match={match} subject="client" />
            ))}
            {matches.length === 0 && (
              <NoMatchesRow
                isPending={property.isPending}
                title={t("properties.matches.noneTitle")}
                message={t("properties.matches.noneMessage")}
              />
            )}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}
