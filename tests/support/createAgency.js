import { randomUUID } from "node:crypto";

import { create as createAxios } from "axios";

export const PASSWORD = "contraseña-de-prueba";

const MEMBER_NAMES = { admin: "Lucía Ferreyra", agent: "Martín Sosa", rentals: "Paula Ríos" };
const LOCAL_CURRENCIES = { AR: "ARS", UY: "UYU", CL: "CLP", PY: "PYG" };

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** An axios instance that bypasses the app and its faults, and resolves with the response body. */
function createHttpClient(accessToken) {
  const client = createAxios({
    baseURL: process.env.FAKE_API_URL,
    headers: { Authorization: accessToken && `Bearer ${accessToken}`, Connection: "close" },
  });
  client.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      const reason = response ? JSON.stringify(response.data) : message;
      throw new Error(`${config.method.toUpperCase()} ${config.url} failed: ${reason}`);
    },
  );
  return client;
}

async function registerMember(role, membership) {
  const session = await createHttpClient().post("/auth/register", {
    name: MEMBER_NAMES[role],
    email: createEmail(),
    password: PASSWORD,
    ...membership,
  });
  return { ...session.member, session, api: createHttpClient(session.accessToken) };
}

/** Registers an empty agency. `agency.api` seeds and inspects it as its administrator. */
export async function createAgency({ country = "AR", name = "Ferreyra Propiedades" } = {}) {
  const defaultCurrency = LOCAL_CURRENCIES[country];
  const admin = await registerMember("admin", { agency: { name, country, defaultCurrency } });

  async function addMember(role) {
    const { code } = await admin.api.post("/invites", { role });
    return registerMember(role, { inviteCode: code });
  }

  return { ...admin.session.agency, admin, api: admin.api, addMember };
}
