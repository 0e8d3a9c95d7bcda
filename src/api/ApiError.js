/**
 * The only error that reads and writes throw. `code` is the server's, or one of the app's own:
 * `network_error` and `device_storage_full`, whose `status` is null.
 */
export class ApiError extends Error {
  constructor({ status = null, code, message = code, fields = [], cause }) {
    super(message, { cause });
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

// A proxy in front of the server answers with a status and no JSON body.
const CODES_BY_STATUS = { 403: "forbidden", 413: "request_too_large", 429: "rate_limited" };

export function convertAxiosError(error) {
  if (!error.response) {
    return new ApiError({ code: "network_error", message: error.message });
  }
  const { status, data } = error.response;
  return new ApiError({
    status,
    code: data?.code ?? CODES_BY_STATUS[status] ?? "internal_error",
    message: data?.message ?? error.message,
    fields: data?.fields ?? [],
  });
}
