import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Maps the API's record types to the arguments of `navigation.push`. */
const RECORD_ROUTES = {
  agendaItem: (id) => ["AgendaItem", { agendaItemId: id }],
  appraisal: (id) => ["AppraisalDetail", { appraisalId: id }],
  call: (id) => ["Call", { callId: id }],
  client: (id) => ["ClientDetail", { clientId: id }],
  expense: (id) => ["Expenses", { expenseId: id }],
  deal: (id) => ["DealDetail", { dealId: id }],
  lease: (id) => ["LeaseDetail", { leaseId: id }],
  signboard: (id) => ["SignboardDetail", { signboardId: id }],
  partnership: () => ["Sharing", { tab: "partners" }],
  sharedProperty: (id) => ["SharedProperty", { propertyId: id }],
  property: (id) => ["PropertyDetail", { propertyId: id }],
};

/** False for a type that a newer server sends and this version of the app has no screen for. */
export function canOpenRecord(recordType) {
  return recordType in RECORD_ROUTES;
}

/** Returns `openRecord(recordType, id)`, which shows that record above the current screen. */
export function useOpenRecord() {
  const navigation = useNavigation();
  return useCallback(
    (recordType, id) => navigation.push(...RECORD_ROUTES[recordType](id)),
    [navigation],
  );
}
