import { useRecordQuery } from "./core/useRecordQuery";

/** @returns {import("./types").RecordQuery<"Today">} */
export function useToday() {
  return useRecordQuery({ resource: "today", url: "/today" });
}
