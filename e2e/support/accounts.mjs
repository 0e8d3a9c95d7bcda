import { readFileSync } from "node:fs";

const logins = JSON.parse(readFileSync(new URL("../../dev/logins.json", import.meta.url), "utf8"));

// A run of every scene outlasts an access token.
const MAX_SESSION_AGE_MS = 5 * 60_000;

/** Direct HTTP access to the fake API at `apiUrl`, for arranging and looking up records. */
export function createAccounts(apiUrl) {
  const emails = { ...logins };

  async function sendRequest(method, path, body, accessToken) {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        "Content-Type": "application/json",
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  async function registerEmptyAgency() {
    const { member } = await sendRequest("POST", "/auth/register", {
      email: "lucia.nueva@example.com",
      password: logins.password,
      name: "Lucía Ferreyra",
      agency: { name: "Ferreyra Propiedades", country: "AR", defaultCurrency: "ARS" },
    });
    return member.email;
  }

  async function getCredentials(role) {
    if (role === "newAdmin") emails.newAdmin ??= await registerEmptyAgency();
    if (!emails[role]) throw new Error(`Role "${role}" has no login in dev/logins.json.`);
    return { email: emails[role], password: logins.password };
  }

  const sessions = {};

  async function callApi(role, method, path, body) {
    if (!sessions[role] || Date.now() - sessions[role].createdAt > MAX_SESSION_AGE_MS) {
      const { accessToken } = await sendRequest("POST", "/auth/login", await getCredentials(role));
      sessions[role] = { accessToken, createdAt: Date.now() };
    }
    return sendRequest(method, path, body, sessions[role].accessToken);
  }

  return { getCredentials, callApi, clearFaults: () => sendRequest("PUT", "/_fake/faults", {}) };
}
