import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCalls } from "../../api/calls";
import Button from "../../components/common/Button";
import ListRow from "../../components/common/ListRow";
import QueryState from "../../components/common/QueryState";
import RowGroup from "../../components/common/RowGroup";
import Section from "../../components/common/Section";
import useFormatters from "../../i18n/useFormatters";
import CallRow from "./CallRow";
import CallSheet from "./CallSheet";

const ROW_COUNT = 3;

/** The latest calls of a client or a property. */
export default function CallsSection({ clientId, propertyId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const scope = { clientId, propertyId };
  const query = useCalls(scope);
  const [isLogging, setIsLogging] = useState(false);

  return (
    <Section
      title={t("calls.title")}
      count={query.totalCount > 0 && formatCount(query.totalCount)}
      actionLabel={t("calls.log")}
      actionAccessibilityLabel={t("calls.newTitle")}
      onAction={() => setIsLogging(true)}
    >
      <QueryState query={query}>
        {(calls) => (
          <RowGroup>
            {calls.slice(0, ROW_COUNT).map((call) => (
              <CallRow key={call.id} showsDate call={call} scope={scope} />
            ))}
            {calls.length === 0 && (
              <ListRow icon="call-outline" tone="neutral" title={t("calls.emptyTitle")} />
            )}
          </RowGroup>
        )}
      </QueryState>
      {query.totalCount > ROW_COUNT && (
        <Button
          variant="text"
          title={t("calls.seeAll")}
          onPress={() => navigation.push("Calls", scope)}
        />
      )}
      {isLogging && <CallSheet defaults={scope} onClose={() => setIsLogging(false)} />}
    </Section>
  );
}
