import { ApiError } from "../api/ApiError";

const UPLOAD_TIMEOUT_MS = 120_000;

/** The `data` and `timeout` of a multipart request with the fields of `body` and one file. */
export async function buildUploadRequest({ body, fileUri }, photos) {
  const form = new FormData();
  Object.entries(body).forEach(([name, value]) => form.append(name, value));
  try {
    form.append("file", await photos.createUploadPart(fileUri));
  } catch (cause) {
    throw new ApiError({ code: "file_missing", message: `Cannot read ${fileUri}`, cause });
  }
  return { data: form, timeout: UPLOAD_TIMEOUT_MS };
}

export async function sendEntry(entry, { api, photos, signal }) {
  const headers = { "Idempotency-Key": entry.idempotencyKey };
  const request = { method: entry.method, url: entry.url, headers, signal };
  if (!entry.fileUri) return api.send({ ...request, data: entry.body });
  return api.send({
    ...request,
    ...(await buildUploadRequest(entry, photos)),
  });
}
