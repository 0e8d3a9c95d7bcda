import ChargeDetailScreen from "./charges/ChargeDetailScreen";
import IndexValuesScreen from "./indexes/IndexValuesScreen";
import LeaseFormScreen from "./leaseForm/LeaseFormScreen";
import LeaseDetailScreen from "./leases/LeaseDetailScreen";
import ReceiptScreen from "./payments/ReceiptScreen";
import DraftStatementScreen from "./settlements/DraftStatementScreen";
import StatementScreen from "./settlements/StatementScreen";
import DueChargesScreen from "./today/DueChargesScreen";
import UpcomingLeasesScreen from "./today/UpcomingLeasesScreen";

export default [
  { name: "LeaseDetail", component: LeaseDetailScreen },
  { name: "LeaseForm", component: LeaseFormScreen },
  { name: "UpcomingLeases", component: UpcomingLeasesScreen },
  { name: "ChargeDetail", component: ChargeDetailScreen },
  { name: "DueCharges", component: DueChargesScreen },
  { name: "Receipt", component: ReceiptScreen },
  { name: "DraftStatement", component: DraftStatementScreen },
  { name: "Statement", component: StatementScreen },
  { name: "IndexValues", component: IndexValuesScreen },
].map((route) => ({ ...route, permission: "rentals" }));
