import { useState } from "react";

import { useStatement } from "../../../api/settlements";
import Button from "../../../components/common/Button";
import Notice from "../../../components/common/Notice";
import QueryState from "../../../components/common/QueryState";
import Screen from "../../../components/common/Screen";
import ScrollContent from "../../../components/common/ScrollContent";
import DocumentBar from "../../../components/records/DocumentBar";
import { getStatementTitle, renderOwnerStatement } from "../../../documents/ownerStatement";
import useTextContext from "../../../i18n/useTextContext";
import { joinParts } from "../../../utils/text";
import PayoutSheet from "./PayoutSheet";
import SettlementsSection from "./SettlementsSection";
import TotalsPanel from "./TotalsPanel";

function StatementContent({ statement }) {
  const { t, formatDate } = useTextContext();
  const [isPaying, setIsPaying] = useState(false);
  return (
    <>
      <TotalsPanel statement={statement}>
        {statement.paidOn ? (
          <Notice
            tone="primary"
            icon="checkmark-circle-outline"
            message={joinParts([
              t("rentals.statement.paidOn", { date: formatDate(statement.paidOn) }),
              t(`rentals.methods.${statement.method}`),
            ])}
          />
        ) : (
          <Button
            variant="outline"
            title={t("rentals.statement.markPaid")}
            onPress={() => setIsPaying(true)}
          />
        )}
      </TotalsPanel>
      <SettlementsSection settlements={statement.settlements} />
      {isPaying && <PayoutSheet statement={statement} onClose={() => setIsPaying(false)} />}
    </>
  );
}

export default function StatementScreen({ route }) {
  const { t, formatDate } = useTextContext();
  const query = useStatement(route.params.statementId);
  const statement = query.data;
  const title = statement ? getStatementTitle(statement, t) : t("rentals.statement.name");

  return (
    <Screen
      title={title}
      subtitle={statement && joinParts([statement.owner.name, formatDate(statement.issuedOn)])}
      actionBar={
        statement && (
          <DocumentBar
            name={title}
            render={(context) => renderOwnerStatement(statement, context)}
          />
        )
      }
    >
      <ScrollContent overlap={Boolean(statement)} onRefresh={query.refresh}>
        <QueryState query={query}>{() => <StatementContent statement={statement} />}</QueryState>
      </ScrollContent>
    </Screen>
  );
}
