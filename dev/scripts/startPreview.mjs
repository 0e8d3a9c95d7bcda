// Serves the browser preview on the fake API. Arguments are passed to `expo start`.
import { startExpo, startFakeApi, waitForExit } from "./processes.mjs";

const api = await startFakeApi();
const expo = startExpo(["start", "dev/preview", "--web", "--localhost", ...process.argv.slice(2)], {
  env: { ...process.env, EXPO_PUBLIC_API_URL: api.url },
});

process.exit(await waitForExit(expo));
