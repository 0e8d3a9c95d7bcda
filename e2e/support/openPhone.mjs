import { setTimeout as sleep } from "node:timers/promises";

const SAFE_AREA_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };
const ACTION_TIMEOUT_MS = 20_000;
// Longer than a sheet's transition and the debounce of a search.
const IDLE_DURATION_MS = 450;
const POLL_INTERVAL_MS = 50;

/** Returns a function that resolves once `page` has made no request for `IDLE_DURATION_MS`. */
function trackRequests(page) {
  const activeRequests = new Set();
  let lastActivityTime = 0;
  function removeRequest(request) {
    activeRequests.delete(request);
    lastActivityTime = Date.now();
  }
  page.on("request", (request) => activeRequests.add(request));
  page.on("requestfinished", removeRequest);
  page.on("requestfailed", removeRequest);

  return async function waitForIdle() {
    const startTime = Date.now();
    lastActivityTime = startTime;
    while (activeRequests.size > 0 || Date.now() - lastActivityTime < IDLE_DURATION_MS) {
      if (Date.now() - startTime > ACTION_TIMEOUT_MS) {
        throw new Error(`The page was still making requests after ${ACTION_TIMEOUT_MS} ms.`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  };
}

/** Opens `appUrl` in a phone-sized context and returns the actions that scenes and tests use. */
export async function openPhone(
  browser,
  { appUrl, storageState, language = "es", width = 390, height = 844 },
) {
  const context = await browser.newContext({
    storageState,
    viewport: { width, height },
    deviceScaleFactor: 2,
    reducedMotion: "reduce",
    timezoneId: "America/Argentina/Buenos_Aires",
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addInitScript((value) => localStorage.setItem("language", value), language);
  const page = await context.newPage();
  const waitForIdle = trackRequests(page);
  const pageErrors = [];
  page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
  // React logs an error that the error boundary catches instead of rethrowing it.
  page.on("console", (message) => {
    if (message.type() === "error" && /^\w*Error/.test(message.text()))
      pageErrors.push(message.text());
  });

  const devTools = await context.newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
  await page.goto(appUrl);
  await page
    .waitForFunction(() => window.preview?.isReady())
    .catch((cause) => {
      throw new Error(`The app did not start. ${pageErrors.join("\n")}`, { cause });
    });

  /** Calls a function of dev/preview/createPreviewControls.js inside the page. */
  const callPreview = (name, ...args) =>
    page.evaluate(([name, args]) => window.preview[name](...args), [name, args]);

  // Screens below the current one stay in the document, and a sheet is appended after them.
  const selectTopmost = (locator) => locator.filter({ visible: true }).last();

  /** Presses the control with this accessibility label or text. */
  async function press(name) {
    const options = { exact: true };
    await selectTopmost(page.getByLabel(name, options).or(page.getByText(name, options))).click();
    await waitForIdle();
  }

  const fill = (label, text) =>
    selectTopmost(page.getByRole("textbox", { name: label, exact: true })).fill(text);

  return {
    page,
    pageErrors,
    waitForIdle,
    press,
    fill,
    waitForText: (text) => selectTopmost(page.getByText(text)).waitFor(),
    translate: (key, options) => callPreview("translate", language, key, options),
    /** Presses the control whose label is the translation of `key`, in any language. */
    pressTranslated: async (key, options) =>
      press(await callPreview("translate", language, key, options)),
    /** Takes the body of `PUT /_fake/faults`, for example `{offline: true}`. */
    setFaults: (faults) => callPreview("setFaults", faults),
    async navigate(routeName, params) {
      await callPreview("navigate", routeName, params);
      await waitForIdle();
    },
    async scrollBy(pixels) {
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.wheel(0, pixels);
      await waitForIdle();
    },
    async signIn({ email, password }) {
      await fill("Correo electrónico", email);
      await fill("Contraseña", password);
      await press("Ingresar");
      await page.getByRole("tab", { name: "Hoy" }).waitFor();
    },
    close: () => context.close(),
  };
}
