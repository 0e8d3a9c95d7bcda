import { useNavigation } from "@react-navigation/native";

import { useMatches } from "../../api/matches";
import useFormatters from "../../i18n/useFormatters";
import QueryState from "../common/QueryState";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import MatchRow from "./MatchRow";
import useMarkSeenOnLeave from "./useMarkSeenOnLeave";

const MAX_ROW_COUNT = 4;

/** The first matches of `scope`, which is `{propertyId}` or `{clientId}`. */
export default function MatchesSection({ scope, enabled, title, seeAllLabel, emptyRow }) {
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const query = useMatches(scope, { enabled });
  const hasMatches = query.items.length > 0;

  // New matches that did not fit here stay new until the full list is opened.
  useMarkSeenOnLeave(scope, query.items.length > MAX_ROW_COUNT ? [] : query.items);

  if (!enabled) return null;

  return (
    <Section
      title={title}
      count={hasMatches && formatCount(query.totalCount)}
      actionLabel={seeAllLabel}
      onAction={hasMatches ? () => navigation.push("Matches", scope) : undefined}
    >
      <QueryState compact query={query}>
        {(matches) => (
          <RowGroup>
            {matches.slice(0, MAX_ROW_COUNT).map((match) => (
              <MatchRow
                key={match.id}
                match={match}
                subject={scope.clientId ? "property" : "client"}
              />
            ))}
            {!hasMatches && emptyRow}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}
