import { includeRecord, insertRecord, mergeRecords } from "../offline/effects";
import { useSession } from "../stores/session";
import { matchesSearchQuery } from "../utils/matchesSearchQuery";
import { foldText } from "../utils/text";
import { matchesEqualFilters } from "./core/listOverlay";
import { removeEmptyFilters } from "./core/queryOptions";
import { useListQuery } from "./core/useListQuery";
import { useRecordQuery } from "./core/useRecordQuery";
import { useQueuedWrite } from "./core/useWrite";
import { buildCreate, buildCreateBody, buildDelete, buildUpdate } from "./core/writes";
import { SIGNBOARD_STOCK } from "./prefetchedLists";

const resource = "signboards";

const SIGNBOARD_STATUSES = ["warehouse", "placed", "damaged", "lost"];

const LIST_DEFAULTS = {};
const UNPLACED = { propertyId: null, propertyAddress: null, placedAt: null };

const compare = (a, b) => foldText(a.code).localeCompare(foldText(b.code));

function matchesFilters(signboard, { q, ...filters }) {
  return matchesEqualFilters(signboard, filters) && matchesSearchQuery([signboard.code], q);
}

/**
 * Filters the prefetched stock on the device when it is complete, so that every filter works
 * offline. A larger stock is filtered by the server.
 *
 * @returns {import("./types").ListQuery<"SignboardResponse">}
 */
export function useSignboards(filters) {
  const activeFilters = removeEmptyFilters(filters);
  const stock = useListQuery({ ...SIGNBOARD_STOCK, compare });
  const usesServer =
    Object.keys(activeFilters).length > 0 && stock.items.length > 0 && !stock.isComplete;
  const url = "/signboards";
  const list = { resource, url, filters, matchesFilters, compare, enabled: usesServer };
  const serverQuery = useListQuery(list);
  if (usesServer) return serverQuery;

  const items = stock.items.filter((signboard) => matchesFilters(signboard, activeFilters));
  return { ...stock, items, totalCount: stock.isComplete ? items.length : stock.totalCount };
}

/** Returns `{status, count}` for each status, or undefined while it is unknown. */
export function useSignboardCounts() {
  const { items, isComplete } = useSignboards();
  const { data } = useRecordQuery({
    resource: "signboardCounts",
    url: "/signboards/counts",
    enabled: items.length > 0 && !isComplete,
  });
  if (!isComplete) return data?.items;
  return SIGNBOARD_STATUSES.map((status) => ({
    status,
    count: items.filter((signboard) => signboard.status === status).length,
  }));
}

/** @returns {import("./types").RecordQuery<"SignboardResponse">} */
export function useSignboard(id) {
  return useRecordQuery({ resource, id, listDefaults: LIST_DEFAULTS });
}

/** @returns {import("./types").ListQuery<"SignMoveResponse">} */
export function useSignMoves(signboardId) {
  const url = `/signboards/${signboardId}/moves`;
  return useListQuery({ resource: getMovesResource(signboardId), url });
}

function getMovesResource(signboardId) {
  return `signboards/${signboardId}/moves`;
}

/** The effects of `signboard` getting the fields of `location`. `move` has `id` and `at`. */
function buildMoveEffects(signboard, location, move, member) {
  return [
    mergeRecords(resource, { id: signboard.id }, location),
    includeRecord(resource, { ...signboard, ...location }),
    insertRecord(getMovesResource(signboard.id), {
      ...move,
      from: signboard.propertyId ?? signboard.status,
      fromAddress: signboard.propertyAddress,
      to: location.propertyId ?? location.status,
      toAddress: location.propertyAddress,
      memberName: member.name,
    }),
  ];
}

export function useCreateSignboard() {
  return useQueuedWrite((values) =>
    buildCreate({
      resource,
      values,
      label: values.code,
      preview: { ...UNPLACED, status: "warehouse" },
    }),
  );
}

export function useUpdateSignboard() {
  return useQueuedWrite((signboard, values) =>
    buildUpdate({ resource, record: signboard, values, label: signboard.code }),
  );
}

/** Places `signboard` on `property`, or returns it to the warehouse when that is null. */
export function useMoveSignboard() {
  const { member } = useSession();
  return useQueuedWrite((signboard, property) => {
    const move = buildCreateBody({ at: new Date().toISOString() });
    const location = property
      ? {
          status: "placed",
          propertyId: property.id,
          propertyAddress: property.address,
          placedAt: move.at,
        }
      : { ...UNPLACED, status: "warehouse" };
    return {
      type: "signboards.moves",
      label: signboard.code,
      recordId: signboard.id,
      method: "POST",
      url: `/signboards/${signboard.id}/moves`,
      body: { ...move, propertyId: location.propertyId },
      effects: buildMoveEffects(signboard, location, move, member),
    };
  });
}

/** `status` is "damaged" or "lost". */
export function useChangeSignboardStatus() {
  const { member } = useSession();
  return useQueuedWrite((signboard, status) => {
    const move = buildCreateBody({ at: new Date().toISOString() });
    return buildUpdate({
      resource,
      record: signboard,
      values: { status, at: move.at },
      label: signboard.code,
      effects: buildMoveEffects(signboard, { ...UNPLACED, status }, move, member),
    });
  });
}

export function useDeleteSignboard() {
  return useQueuedWrite((signboard) =>
    buildDelete({ resource, record: signboard, label: signboard.code }),
  );
}
