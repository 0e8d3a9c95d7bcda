import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useDraftStatement, useIssueStatement } from "../../../api/settlements";
import ActionBar from "../../../components/common/ActionBar";
import Button from "../../../components/common/Button";
import EmptyState from "../../../components/common/EmptyState";
import Notice from "../../../components/common/Notice";
import QueryState from "../../../components/common/QueryState";
import Screen from "../../../components/common/Screen";
import ScrollContent from "../../../components/common/ScrollContent";
import useAction from "../../../components/modals/useAction";
import useTextContext from "../../../i18n/useTextContext";
import SettlementsSection from "./SettlementsSection";
import TotalsPanel from "./TotalsPanel";

function IssueBar({ draft }) {
  const { t, formatMoney } = useTextContext();
  const navigation = useNavigation();
  const issueStatement = useIssueStatement();
  const [confirmIssue, isIssuing] = useAction(() => issueStatement(draft), {
    confirmation: {
      title: t("rentals.statement.issueTitle", {
        amount: formatMoney(draft.payout, draft.currency),
      }),
      message: t("rentals.statement.issueMessage"),
      confirmLabel: t("rentals.statement.issueConfirm"),
    },
    successMessage: t("rentals.statement.issued"),
    onSuccess: ({ id }) => navigation.replace("Statement", { statementId: id }),
  });
  return (
    <ActionBar>
      <Button
        title={t("rentals.statement.issue")}
        disabled={draft.payout < 0 || draft.isPending}
        isLoading={isIssuing}
        onPress={confirmIssue}
      />
    </ActionBar>
  );
}

export default function DraftStatementScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useDraftStatement(route.params.ownerClientId, route.params.currency);
  const draft = query.data;
  const hasSettlements = draft?.settlements.length > 0;

  return (
    <Screen
      title={draft?.owner.name ?? t("rentals.statement.name")}
      subtitle={t("rentals.statement.draftSubtitle")}
      actionBar={hasSettlements && <IssueBar draft={draft} />}
    >
      <ScrollContent overlap={hasSettlements} onRefresh={query.refresh}>
        <QueryState query={query}>
          {() =>
            hasSettlements ? (
              <>
                <TotalsPanel statement={draft}>
                  {draft.payout < 0 && <Notice message={t("errors.negative_payout")} />}
                </TotalsPanel>
                <SettlementsSection settlements={draft.settlements} />
              </>
            ) : (
              <EmptyState
                icon="document-text-outline"
                title={t("rentals.statement.empty.draft")}
                actionLabel={t("common.back")}
                onAction={() => navigation.goBack()}
              />
            )
          }
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
