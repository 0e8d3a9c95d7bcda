async function listReceived(app) {
  return (await app.callApi("GET", "/shared-properties")).items;
}

const openPartners = (app) => app.navigate("Sharing", { tab: "partners" });

export default [
  { name: "received", open: (app) => app.navigate("Sharing") },
  { name: "received-empty", role: "newAdmin", open: (app) => app.navigate("Sharing") },
  { name: "partners", open: openPartners },
  { name: "partners-empty", role: "newAdmin", open: openPartners },
  { name: "partners-agent", role: "agent", open: openPartners },
  {
    name: "partner-menu",
    async open(app) {
      await openPartners(app);
      await app.press("Alsina Bienes Raíces");
    },
  },
  {
    name: "invite",
    async open(app) {
      await openPartners(app);
      await app.pressTranslated("sharing.invite.open");
      await app.fill(await app.translate("sharing.invite.code"), "AAAA-AAAA");
      await app.pressTranslated("sharing.invite.submit");
    },
  },
  {
    name: "property",
    async open(app) {
      const [property] = await listReceived(app);
      await app.navigate("SharedProperty", { propertyId: property.id });
    },
  },
  { name: "search", open: (app) => app.navigate("Search") },
  {
    name: "property-gone",
    open: (app) => app.navigate("SharedProperty", { propertyId: crypto.randomUUID() }),
  },
  {
    name: "client-matches",
    async open(app) {
      const { items } = await app.callApi("GET", "/matches?limit=1");
      await app.navigate("Matches", { clientId: items[0].clientId });
    },
  },
];
