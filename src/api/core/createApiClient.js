import { create as createAxios, isCancel } from "axios";

import { ApiError, convertAxiosError } from "../ApiError";

const REQUEST_TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

/**
 * Requests are axios configurations, resolve with the response body and throw ApiError.
 * `credentials` is `{ get, replace, expire }` over `{ memberId, accessToken, refreshToken }`.
 */
export function createApiClient({ apiUrl, credentials, connectivity }) {
  const http = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // FastAPI reads a list as a repeated parameter, without brackets.
    paramsSerializer: { indexes: null },
  });
  let activeRefresh = null;

  async function sendAnonymous(config) {
    if (!connectivity.getState().isConnected) {
      throw new ApiError({ code: "network_error", message: "The device has no connection" });
    }
    try {
      const response = await http.request(config);
      connectivity.setState({ isReachable: true });
      return response.data;
    } catch (error) {
      const isReachable = Boolean(error.response) && !GATEWAY_STATUSES.includes(error.status);
      if (!isCancel(error)) connectivity.setState({ isReachable });
      throw convertAxiosError(error);
    }
  }

  async function exchangeRefreshToken() {
    const { refreshToken } = credentials.get();
    const isCurrent = () => credentials.get()?.refreshToken === refreshToken;
    try {
      const session = await sendAnonymous({
        method: "POST",
        url: "/auth/refresh",
        data: { refreshToken },
      });
      if (isCurrent()) await credentials.replace(session);
    } catch (error) {
      if (error.status === 401 && isCurrent()) await credentials.expire();
      throw error;
    }
  }

  /** Concurrent callers share one request, and a token that was already replaced causes none. */
  async function refreshAccessToken(rejectedAccessToken) {
    if (credentials.get()?.accessToken !== rejectedAccessToken) return;
    activeRefresh ??= exchangeRefreshToken().finally(() => {
      activeRefresh = null;
    });
    await activeRefresh;
  }

  function sendWithToken(config, accessToken) {
    const headers = { ...config.headers, Authorization: `Bearer ${accessToken}` };
    return sendAnonymous({ ...config, headers });
  }

  async function send(config) {
    const original = credentials.get();
    if (!original) throw new ApiError({ status: 401, code: "unauthenticated" });
    try {
      return await sendWithToken(config, original.accessToken);
    } catch (error) {
      if (error.status !== 401) throw error;
      await refreshAccessToken(original.accessToken);
      const refreshed = credentials.get();
      // A request must never be repeated as a member who signed in after it started.
      if (refreshed?.memberId !== original.memberId) throw error;
      return sendWithToken(config, refreshed.accessToken);
    }
  }

  return { send, sendAnonymous, refreshAccessToken };
}
