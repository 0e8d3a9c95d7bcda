import { startFakeApi } from "../../dev/scripts/processes.mjs";
import { createAccounts } from "./accounts.mjs";
import { BUILD_DIRECTORY, buildPreview } from "./buildPreview.mjs";
import { launchBrowser } from "./launchBrowser.mjs";
import { openPhone } from "./openPhone.mjs";
import { serveDirectory } from "./serveDirectory.mjs";

/**
 * Builds the preview if it is stale, and starts the fake API, a file server and Chromium.
 *
 * @example
 * const preview = await startPreview();
 * const app = await preview.openApp({ role: "agent", width: 320 });
 * await app.navigate("ClientForm");
 * await app.page.screenshot({ path: "screenshots/form.png" });
 * await preview.stop();
 */
export async function startPreview() {
  const [api, fileServer, browser] = await Promise.all([
    startFakeApi(),
    serveDirectory(BUILD_DIRECTORY),
    launchBrowser(),
    buildPreview(),
  ]);
  const appUrl = `${fileServer.url}/?api=${api.url}`;
  const accounts = createAccounts(api.url);
  const storageStates = new Map();

  /** Signs in through the form once per role; later sessions reuse the browser's storage. */
  async function getStorageState(role) {
    if (!storageStates.has(role)) {
      const phone = await openPhone(browser, { appUrl });
      await phone.signIn(await accounts.getCredentials(role));
      storageStates.set(role, await phone.page.context().storageState());
      await phone.close();
    }
    return storageStates.get(role);
  }

  /**
   * Opens the app in a new browser context. `role` is a login of dev/logins.json, "newAdmin" (of
   * an agency without records) or "signedOut".
   */
  async function openApp({ role = "admin", language, width, height } = {}) {
    await accounts.clearFaults();
    const storageState = role === "signedOut" ? undefined : await getStorageState(role);
    const phone = await openPhone(browser, { appUrl, storageState, language, width, height });
    return {
      ...phone,
      /** Calls the API as the signed-in member: `callApi("GET", "/clients")`. */
      callApi: (method, path, body) => accounts.callApi(role, method, path, body),
    };
  }

  async function stop() {
    await browser.close();
    fileServer.stop();
    api.stop();
  }

  return { apiUrl: api.url, browser, openApp, stop };
}
