async function findMatchedClientId(app) {
  const { items } = await app.callApi("GET", "/matches?limit=1");
  return items[0].clientId;
}

async function openMatchedClient(app) {
  await app.navigate("ClientDetail", { clientId: await findMatchedClientId(app) });
}

export default [
  { name: "list", open: (app) => app.navigate("Clients") },
  { name: "detail", open: openMatchedClient },
  {
    name: "detail-owner",
    async open(app) {
      const { items } = await app.callApi("GET", "/clients?role=owner&limit=1");
      await app.navigate("ClientDetail", { clientId: items[0].id });
    },
  },
  {
    name: "note",
    async open(app) {
      await openMatchedClient(app);
      await app.pressTranslated("timeline.note.add");
    },
  },
  {
    name: "form-duplicate",
    async open(app) {
      const { items } = await app.callApi("GET", "/clients?limit=1");
      await app.navigate("ClientForm");
      await app.fill(await app.translate("clients.fields.phone"), items[0].phones[0]);
    },
  },
  {
    name: "form-interest",
    async open(app) {
      await app.navigate("ClientForm");
      await app.pressTranslated("clients.interest.add");
      await app.scrollBy(440);
    },
  },
  {
    name: "interest",
    async open(app) {
      const { items } = await app.callApi("GET", "/interests?limit=1");
      await app.navigate("InterestForm", { clientId: items[0].clientId, interestId: items[0].id });
    },
  },
  { name: "empty", role: "newAdmin", open: (app) => app.navigate("Clients") },
];
