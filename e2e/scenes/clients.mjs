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
  {
    name: "long-texts",
    async open(app) {
      const { id } = await app.callApi("POST", "/clients", {
        name: "María de los Ángeles Fernández de la Torre y Etcheverrigaray",
        phones: ["11 5555-0177", "11 4555-0178"],
        email: "maria.fernandez.etcheverrigaray@example.com",
        roles: ["buyer", "tenant", "owner"],
        notes: "Prefiere que la llamen por la tarde. Vende primero su casa de Vicente López.",
        interests: [
          {
            operation: "sale",
            currency: "PYG",
            types: ["house", "land"],
            maxPrice: 12_500_000_000,
          },
        ],
      });
      await app.navigate("ClientDetail", { clientId: id });
    },
  },
  {
    name: "offline",
    async open(app) {
      await app.navigate("Clients");
      await app.setFaults({ offline: true });
      await app.navigate("ClientForm");
      await app.fill(await app.translate("clients.fields.name"), "Tomás Vera");
      await app.fill(await app.translate("clients.fields.phone"), "11 5555-0199");
      await app.pressTranslated("common.save");
      await app.navigate("Clients");
    },
  },
  { name: "empty", role: "newAdmin", open: (app) => app.navigate("Clients") },
];
