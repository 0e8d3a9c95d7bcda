import { ApiError } from "../api/ApiError";

const UPLOAD_TIMEOUT_MS = 120_000;

async function createUploadForm(entry, photos) {
  const form = new FormData();
  Object.entries(entry.body).forEach(([name, value]) => form.append(name, value));
  try {
    form.append("file", await photos.createUploadPart(entry.fileUri));
  } catch (cause) {
    throw new ApiError({ code: "file_missing", message: `Cannot read ${entry.fileUri}`, cause });
  }
  return form;
}

export async function sendEntry(entry, { api, photos, signal }) {
  const headers = { "Idempotency-Key": entry.idempotencyKey };
  const request = { method: entry.method, url: entry.url, headers, signal };
  if (!entry.fileUri) return api.send({ ...request, data: entry.body });
  return api.send({
    ...request,
    data: await createUploadForm(entry, photos),
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
