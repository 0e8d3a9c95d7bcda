import { screen, waitFor } from "@testing-library/react-native";

import ListRow from "../../src/components/common/ListRow";
import {
  createAgency,
  press,
  renderApp,
  seedClient,
  seedProperty,
  typeInto,
  waitForText,
} from "../support";
import { seedAgendaItem } from "../support/agenda";

jest.mock("../../src/components/common/ListRow", () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual("../../src/components/common/ListRow").default),
}));

const CLIENT_NAMES = ["Ana Núñez", "Bruno Paz", "Carla Ríos"];

/** The distinct titles of the rows that have rendered since `ListRow.mockClear()`. */
function listRenderedTitles() {
  return [...new Set(ListRow.mock.calls.map(([{ title }]) => title))];
}

async function openClientList() {
  const agency = await createAgency();
  const clients = [];
  for (const name of CLIENT_NAMES) clients.push(await seedClient(agency, { name }));
  await renderApp({ agency });
  await press("Clientes");
  await waitForText("Carla Ríos");
  return { agency, clients };
}

test("typing in a search field or a form renders no row", async () => {
  await openClientList();
  ListRow.mockClear();

  await typeInto("Buscar", " ");
  await press("Nuevo cliente");
  await typeInto("Nombre y apellido", "Diego");

  expect(listRenderedTitles().filter((title) => CLIENT_NAMES.includes(title))).toEqual([]);
});

test("a colleague's change renders only its row", async () => {
  const { agency, clients } = await openClientList();
  ListRow.mockClear();

  await agency.api.patch(`/clients/${clients[2].id}`, { name: "Carla Soto" });

  await waitForText("Carla Soto");
  expect(listRenderedTitles()).toEqual(["Carla Soto"]);
});

test("completing an agenda item renders only its row", async () => {
  const agency = await createAgency();
  await seedAgendaItem(agency, { type: "meeting" });
  await seedAgendaItem(agency, { type: "call" });
  const app = await renderApp({ agency });
  await waitForText("Llamada");
  await app.goOffline();
  ListRow.mockClear();

  await press("Completar: Reunión");

  await waitFor(() => expect(screen.getByLabelText("Completar: Reunión")).toBeChecked());
  expect(listRenderedTitles().filter((title) => /^(Reunión|Llamada)$/.test(title))).toEqual([
    "Reunión",
  ]);
});

test("Today displays its agenda and news when only GET /today answers", async () => {
  const agency = await createAgency();
  await seedProperty(agency);
  await seedAgendaItem(agency, { type: "meeting" });
  const { proxy } = await renderApp({ agency });
  proxy.selectFault = ({ url }) => (url === "/today" ? undefined : 500);

  await waitForText("Reunión");
  await waitForText(/Ingresó Honduras 5540/);

  expect([...new Set(proxy.requests.map(({ url }) => url))]).toEqual(["/today"]);
});
