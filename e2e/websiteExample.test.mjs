import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { startFakeApi } from "../dev/scripts/processes.mjs";
import { createAccounts } from "./support/accounts.mjs";

test("the example site of docs/website.md lists properties and sends an inquiry", async (context) => {
  const api = await startFakeApi();
  context.after(() => api.stop());
  const { callApi } = createAccounts(api.url);
  const { key } = await callApi("admin", "POST", "/website/key");
  const manual = readFileSync(new URL("../docs/website.md", import.meta.url), "utf8");
  const [, source] = manual.match(/```js\n(.*?)```/s);
  const site = spawn(process.execPath, ["--input-type=module", "--eval", source], {
    env: { OCHAVA_URL: api.url, OCHAVA_KEY: key, PORT: "0" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  context.after(() => site.kill());
  const siteUrl = String(await once(site.stdout, "data")).trim();

  const listing = await (await fetch(siteUrl)).text();
  const [, propertyId] = listing.match(/Honduras 5540.*?name="propertyId" value="(.*?)"/s);
  const body = new URLSearchParams({ propertyId, name: "Sofía Lema", phone: "11 5555-0777" });
  await fetch(siteUrl, { method: "POST", body });

  const [news] = (await callApi("admin", "GET", "/news?kind=inquiry")).items;
  assert.deepEqual(news.details, { clientName: "Sofía Lema", address: "Honduras 5540" });
});
