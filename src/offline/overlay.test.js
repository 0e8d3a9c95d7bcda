import { includeRecord, insertRecord, mergeRecords, removeRecords, sortRecords } from "./effects";
import { applyPendingWrites } from "./overlay";

const ANA = { id: "1", name: "Ana" };
const RENAME = mergeRecords("clients", { id: "1" }, { name: "Anita" });

function applyEffect(records, effect, entry = { status: "queued" }) {
  const entries = [{ ...entry, effects: [effect] }];
  return applyPendingWrites(records, { resource: "clients", entries, requestedAt: 100 });
}

test("an inserted record comes first and is marked pending", () => {
  const records = applyEffect([ANA], insertRecord("clients", { id: "2", name: "Luz" }));
  expect(records).toEqual([{ id: "2", name: "Luz", isPending: true }, ANA]);
});

test("a record that the server already has is not inserted twice", () => {
  expect(applyEffect([ANA], insertRecord("clients", ANA))).toEqual([{ ...ANA, isPending: true }]);
});

test("an included record is added only to a list that lacks it", () => {
  const effect = includeRecord("clients", { id: "1", name: "Anita" });
  expect(applyEffect([], effect)).toEqual([{ id: "1", name: "Anita", isPending: true }]);
  expect(applyEffect([ANA], effect)).toEqual([ANA]);
});

test("a rejected write includes no record", () => {
  expect(applyEffect([], includeRecord("clients", ANA), { status: "rejected" })).toEqual([]);
});

test("a merge changes only the selected record", () => {
  expect(applyEffect([ANA, { id: "2" }], RENAME)).toEqual([
    { id: "1", name: "Anita", isPending: true },
    { id: "2" },
  ]);
});

test("a removal hides the record", () => {
  expect(applyEffect([ANA], removeRecords("clients", { id: "1" }))).toEqual([]);
});

test("an effect on another resource changes nothing", () => {
  expect(applyEffect([ANA], removeRecords("properties", { id: "1" }))).toEqual([ANA]);
});

test("a rejected merge marks the record and keeps the server's values", () => {
  expect(applyEffect([ANA], RENAME, { status: "rejected" })).toEqual([
    { id: "1", name: "Ana", isPending: true, isRejected: true },
  ]);
});

test("an acknowledged write applies, unmarked, to data requested before it", () => {
  const records = applyEffect([ANA], RENAME, { status: "acknowledged", acknowledgedAt: 101 });
  expect(records).toEqual([{ id: "1", name: "Anita" }]);
});

test("an acknowledged write does not apply to data requested after it", () => {
  expect(applyEffect([ANA], RENAME, { status: "acknowledged", acknowledgedAt: 99 })).toEqual([ANA]);
});

describe("embedded records", () => {
  const parent = { resource: "clients", where: { id: "1" }, field: "interests" };
  const client = { id: "1", interests: [{ id: "a" }, { id: "b" }] };

  test("an inserted record comes last", () => {
    const [{ interests }] = applyEffect([client], insertRecord("interests", { id: "c" }, parent));
    expect(interests).toEqual([{ id: "a" }, { id: "b" }, { id: "c", isPending: true }]);
  });

  test("a sort follows the given ids", () => {
    const [{ interests }] = applyEffect([client], sortRecords("interests", ["b", "a"], parent));
    expect(interests).toEqual([{ id: "b" }, { id: "a" }]);
  });
});
