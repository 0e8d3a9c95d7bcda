async function findRecord(app, url) {
  const { items } = await app.callApi("GET", url);
  return items[0];
}

const openOverdueItem = (app) => app.page.getByText("Martín Sosa").first().click();

export default [
  { name: "day", open: (app) => app.navigate("Agenda") },
  {
    name: "week",
    async open(app) {
      await app.navigate("Agenda", { view: "week" });
      await app.pressTranslated("agenda.scopes.everyone");
    },
  },
  { name: "empty", role: "newAdmin", open: (app) => app.navigate("Agenda") },
  { name: "overdue", open: (app) => app.navigate("Overdue") },
  { name: "item-sheet", open: openOverdueItem },
  {
    name: "reschedule",
    async open(app) {
      await openOverdueItem(app);
      await app.pressTranslated("agenda.actions.reschedule");
    },
  },
  {
    name: "feedback",
    open: (app) => app.page.getByRole("checkbox", { name: /Ana Núñez/ }).click(),
  },
  {
    name: "item",
    async open(app) {
      const { id } = await findRecord(app, "/agenda?done=true&order=desc");
      await app.navigate("AgendaItem", { agendaItemId: id });
    },
  },
  {
    name: "form-overlap",
    async open(app) {
      const { start } = await findRecord(app, "/agenda?done=false&type=appraisal");
      const { id } = await app.callApi("POST", "/agenda", { type: "meeting", start });
      await app.navigate("AgendaItemForm", { agendaItemId: id });
    },
  },
];
