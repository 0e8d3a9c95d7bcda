import { mergeRecords } from "../offline/effects";
import { useListQuery } from "./core/useListQuery";
import { useQueuedWrite } from "./core/useWrite";

const resource = "news";

/** @returns {import("./types").ListQuery<"NewsResponse">} */
export function useNews() {
  return useListQuery({ resource, url: "/news" });
}

export function useMarkNewsRead() {
  return useQueuedWrite(() => ({
    type: "news.read",
    recordId: "news/read",
    method: "POST",
    url: "/news/read",
    body: { at: new Date().toISOString() },
    effects: [
      mergeRecords(
        resource,
        {},
        { unread: false },
        { resource: "today", where: {}, field: "news" },
      ),
      mergeRecords("today", {}, { unreadNewsCount: 0 }),
    ],
    isSilent: true,
  }));
}
