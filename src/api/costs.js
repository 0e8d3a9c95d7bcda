import { compareByDateDescending } from "../utils/dates";
import { useCurrencyTotals } from "./core/useCurrencyTotals";
import { useListQuery } from "./core/useListQuery";
import { useQueuedWrite } from "./core/useWrite";
import { buildCreate, buildDelete, buildUpdate } from "./core/writes";

const resource = "costs";

/** @returns {import("./types").ListQuery<"CostResponse"> & { totals: object[] }} */
export function useCosts(filters) {
  const query = useListQuery({
    resource,
    url: "/costs",
    filters,
    compare: compareByDateDescending,
  });
  const totals = useCurrencyTotals(query, { resource, filters, fields: { amount: "amount" } });
  return { ...query, totals };
}

export function useCreateCost() {
  return useQueuedWrite((property, values) =>
    buildCreate({
      resource,
      values: { ...values, propertyId: property.id },
      label: values.concept,
      preview: { propertyAddress: property.address },
    }),
  );
}

export function useUpdateCost() {
  return useQueuedWrite((cost, values) =>
    buildUpdate({ resource, record: cost, values, label: cost.concept }),
  );
}

export function useDeleteCost() {
  return useQueuedWrite((cost) => buildDelete({ resource, record: cost, label: cost.concept }));
}
