/** How long a form waits for the server before it closes with the pending mark. */
export const RESPONSE_TIMEOUT_MS = 3_000;
