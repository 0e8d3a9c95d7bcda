export default [
  { name: "sign-in", role: "signedOut" },
  {
    name: "create-agency",
    role: "signedOut",
    async open(app) {
      await app.navigate("CreateAgency");
      await app.press("Uruguay");
    },
  },
  {
    name: "join-agency",
    role: "signedOut",
    async open(app) {
      await app.navigate("JoinAgency");
      await app.pressTranslated("auth.joinAgency.submit");
    },
  },
];
