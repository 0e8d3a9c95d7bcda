import ExpensesScreen from "./ExpensesScreen";

export default [{ name: "Expenses", component: ExpensesScreen, permission: "administration" }];
