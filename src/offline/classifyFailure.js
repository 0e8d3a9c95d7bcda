// A 401 is here because the write must outlive an expired session.
const TRANSIENT_STATUSES = [401, 408, 429, 502, 503, 504, 507];
const MAX_SERVER_ERROR_COUNT = 5;

/** @returns {"transient" | "serverError" | "alreadyApplied" | "rejected"} */
export function classifyFailure(entry, error) {
  if (error.code === "network_error" || TRANSIENT_STATUSES.includes(error.status)) {
    return "transient";
  }
  if (error.status >= 500) {
    return entry.serverErrorCount + 1 < MAX_SERVER_ERROR_COUNT ? "serverError" : "rejected";
  }
  const isAlreadyDeleted = entry.method === "DELETE" && error.code === "not_found";
  // The id was generated for this entry, so only an earlier attempt can have used it.
  const isAlreadyCreated = error.code === "duplicate_id" && !entry.isEdited;
  return isAlreadyDeleted || isAlreadyCreated ? "alreadyApplied" : "rejected";
}
