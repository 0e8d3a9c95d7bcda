export default [
  { name: "month", open: (app) => app.navigate("Expenses") },
  { name: "empty", role: "newAdmin", open: (app) => app.navigate("Expenses") },
  {
    name: "new",
    async open(app) {
      await app.navigate("Expenses");
      await app.pressTranslated("expenses.add");
    },
  },
  {
    name: "edit",
    async open(app) {
      const { items } = await app.callApi("GET", "/expenses?limit=1");
      await app.navigate("Expenses", { expenseId: items[0].id });
    },
  },
];
