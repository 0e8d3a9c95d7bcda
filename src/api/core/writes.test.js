import { buildListItems } from "./listOverlay";
import { buildCreate, buildUpdate } from "./writes";

const CLIENT = { id: "1", name: "Ana", email: "ana@example.com", phones: ["1"], notes: null };

function buildClientUpdate(values) {
  return buildUpdate({ resource: "clients", record: CLIENT, values });
}

test("a creation omits empty fields and keeps zero and false", () => {
  const values = { id: "1", zone: "", lat: null, rooms: 0, shared: false };
  expect(buildCreate({ resource: "properties", values }).body).toEqual({
    id: "1",
    rooms: 0,
    shared: false,
  });
});

test("an update sends only the changed fields", () => {
  expect(buildClientUpdate({ name: "Anita", phones: ["1"], notes: "" }).body).toEqual({
    name: "Anita",
  });
});

test("an update sends an emptied field as null", () => {
  expect(buildClientUpdate({ email: "" }).body).toEqual({ email: null });
});

test("a queued update removes the record from a list whose filter it no longer passes", () => {
  const pages = [{ requestedAt: 1, body: { items: [{ ...CLIENT, stage: "new" }], totalCount: 1 } }];
  const entries = [{ ...buildClientUpdate({ stage: "lost" }), status: "queued" }];
  const list = buildListItems(pages, entries, { resource: "clients", filters: { stage: "new" } });
  expect(list).toEqual({ items: [], totalCount: 0 });
});
