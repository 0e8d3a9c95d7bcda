import { useEffect, useEffectEvent } from "react";

import { useServices } from "../services/ServicesContext";
import { useListQuery } from "./core/useListQuery";
import { useRecordQuery } from "./core/useRecordQuery";
import { useOnlineWrite } from "./core/useWrite";

const resource = "imports";
const POLL_INTERVAL_MS = 500;
const TRANSFER_TIMEOUT_MS = 600_000;

/** @returns {import("./types").ListQuery<"ImportSummary">} */
export function useImports() {
  return useListQuery({ resource, url: "/imports" });
}

/**
 * Polls the job until it ends. Its errors quote the file, so it is not stored on the device.
 *
 * @returns {import("./types").RecordQuery<"ImportResponse">}
 */
export function useImport(id) {
  const query = useRecordQuery({ resource, id, persist: false });
  const isRunning = query.data?.status === "running";
  const refresh = useEffectEvent(() => query.refresh());

  useEffect(() => {
    if (!isRunning) return undefined;
    let timer;
    let isActive = true;
    // Each request waits for the previous one, which a slow connection would otherwise cancel.
    async function pollJob() {
      await refresh();
      if (isActive) timer = setTimeout(pollJob, POLL_INTERVAL_MS);
    }
    timer = setTimeout(pollJob, POLL_INTERVAL_MS);
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [id, isRunning]);

  return query;
}

/** Uploads a file of `documentPicker`, and resolves with the running job. */
export function useCreateImport() {
  const { documentPicker } = useServices();
  return useOnlineWrite(({ file, resourceType, options, idempotencyKey }) => {
    const data = new FormData();
    data.append("resourceType", resourceType);
    data.append("options", JSON.stringify(options));
    data.append("file", documentPicker.createUploadPart(file));
    const headers = { "Idempotency-Key": idempotencyKey };
    return { method: "POST", url: "/imports", data, headers, timeout: TRANSFER_TIMEOUT_MS };
  });
}

/** Resolves with the ArrayBuffer of the workbook at `url`. */
export function useDownloadWorkbook() {
  return useOnlineWrite((url, params) => ({
    url,
    params,
    responseType: "arraybuffer",
    timeout: TRANSFER_TIMEOUT_MS,
  }));
}
