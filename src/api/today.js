import { useRecordQuery } from "./core/useRecordQuery";

/** @returns {import("./types").RecordQuery<"TodayResponse">} */
export function useToday() {
  return useRecordQuery({ resource: "today", url: "/today" });
}
