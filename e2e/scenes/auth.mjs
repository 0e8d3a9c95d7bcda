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
  {
    name: "forgot-password",
    role: "signedOut",
    open: (app) => app.pressTranslated("auth.forgotPassword.title"),
  },
  ...["mail", "admin"].map((codeSource) => ({
    name: `reset-password-${codeSource}`,
    role: "signedOut",
    open: (app) => app.navigate("ResetPassword", { email: "mateo@example.com", codeSource }),
  })),
];
