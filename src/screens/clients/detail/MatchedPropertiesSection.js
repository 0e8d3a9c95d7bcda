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

export default function MatchedPropertiesSection({ client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const isSearching = client.interests.some(({ active }) => active);
  const query = useMatches({ clientId: client.id }, { enabled: isSearching });
  const hasMatches = query.items.length > 0;

  // New matches that did not fit here stay new until the full list is opened.
  useMarkSeenOnLeave(
    { clientId: client.id },
    query.items.length > MAX_ROW_COUNT ? [] : query.items,
  );

  if (!isSearching) return null;

  return (
    <Section
      title={t("clients.detail.matches")}
      count={hasMatches && formatCount(query.totalCount)}
      actionLabel={t("clients.detail.seeAllMatches")}
      onAction={hasMatches ? () => navigation.push("Matches", { clientId: client.id }) : undefined}
    >
      <QueryState compact query={query}>
        {(matches) => (
          <RowGroup>
            {matches.slice(0, MAX_ROW_COUNT).map((match) => (
              <MatchRow key={match.id} match={match} subject="property" />
            ))}
            {!hasMatches && (
              <NoMatchesRow
                isPending={client.isPending}
                title={t("clients.detail.noMatchesTitle")}
                message={t("clients.detail.noMatchesMessage")}
              />
            )}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}
