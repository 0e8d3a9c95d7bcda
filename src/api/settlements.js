import { mergeRecords, removeRecords } from "../offline/effects";
import { useListQuery } from "./core/useListQuery";
import { useRecordQuery } from "./core/useRecordQuery";
import { useOnlineWrite, useQueuedWrite } from "./core/useWrite";
import { buildCommand, buildCreate, buildDelete } from "./core/writes";

/** @returns {import("./types").ListQuery<"SettlementResponse">} */
export function useSettlements(filters) {
  return useListQuery({ resource: "settlements", url: "/settlements", filters });
}

/** @returns {import("./types").ListQuery<"DraftSummary">} */
export function useDraftSummaries(filters, { enabled }) {
  return useListQuery({ resource: "draftSummaries", url: "/statements/drafts", filters, enabled });
}

/** @returns {import("./types").RecordQuery<"StatementContent">} */
export function useDraftStatement(ownerClientId, currency) {
  const filters = { ownerClientId, currency };
  return useRecordQuery({ resource: "draftStatements", url: "/statements/draft", filters });
}

/** @returns {import("./types").ListQuery<"StatementSummary">} */
export function useStatements(filters, { enabled }) {
  return useListQuery({ resource: "statements", url: "/statements", filters, enabled });
}

/** @returns {import("./types").RecordQuery<"StatementDetail">} */
export function useStatement(id) {
  return useRecordQuery({ resource: "statements", id });
}

export function useIssueStatement() {
  return useOnlineWrite(({ owner, currency, payout }) => ({
    method: "POST",
    url: "/statements",
    data: { ownerClientId: owner.id, currency, expectedPayout: payout },
  }));
}

export function useRecordPayout() {
  return useQueuedWrite((statement, values) =>
    buildCommand({
      resource: "statements",
      record: statement,
      command: "payout",
      body: values,
      label: statement.owner.name,
      preview: { ...values, status: "paid" },
    }),
  );
}

/** @returns {import("./types").ListQuery<"CostResponse">} */
export function useDeductibleCosts(settlementId) {
  const url = `/settlements/${settlementId}/deductible-costs`;
  return useListQuery({ resource: "deductibleCosts", url, persist: false });
}

/** Only the server totals a draft, so a queued deduction marks it as pending. */
function getDeductionOptions({ propertyAddress, ownerClientId, currency }, effects = []) {
  return {
    resource: "deductions",
    label: propertyAddress,
    effects: [mergeRecords("draftStatements", { ownerClientId, currency }, {}), ...effects],
  };
}

/** `values` is `{concept, amount}` or `{costId}`. */
export function useCreateDeduction() {
  return useQueuedWrite((settlement, values) =>
    buildCreate({
      ...getDeductionOptions(
        settlement,
        values.costId ? [removeRecords("deductibleCosts", { id: values.costId })] : [],
      ),
      values: { ...values, settlementId: settlement.id },
    }),
  );
}

export function useDeleteDeduction() {
  return useQueuedWrite((settlement, deduction) =>
    buildDelete({ ...getDeductionOptions(settlement), record: deduction }),
  );
}
