import assert from "node:assert/strict";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";

import { startFakeApi } from "../dev/scripts/processes.mjs";
import { createAccounts } from "./support/accounts.mjs";
import { launchBrowser } from "./support/launchBrowser.mjs";
import { openPublicPage } from "./support/openPublicPage.mjs";
import { serveDirectory } from "./support/serveDirectory.mjs";

let api;
let browser;
let catalogUrl;
let callApi;

before(async () => {
  [api, browser] = await Promise.all([startFakeApi(), launchBrowser()]);
  const accounts = createAccounts(api.url);
  callApi = (...request) => accounts.callApi("admin", ...request);
  ({ catalogUrl } = await callApi("GET", "/website"));
});

after(async () => {
  await browser?.close();
  api?.stop();
});

async function createLinkUrl(propertyId) {
  return (await callApi("PUT", `/properties/${propertyId}/link`)).url;
}

test("a visitor filters the catalogue and sends an inquiry, without JavaScript", async () => {
  const { page, problems } = await openPublicPage(browser, catalogUrl);
  await page.getByRole("link", { name: "Venta", exact: true }).click();
  await page.getByText("Filtros", { exact: true }).click();
  await page.getByLabel("Barrio").selectOption("Palermo");
  await page.getByLabel("Dormitorios").selectOption("2");
  await page.getByLabel("Precio hasta").fill("190.000");
  await page.getByRole("button", { name: "Buscar" }).click();
  await page.getByText("1 propiedad", { exact: true }).waitFor();
  await page.getByRole("link", { name: "Honduras 5540" }).click();
  await page.getByLabel("Nombre y apellido").fill("Sofía Lema");
  await page.getByLabel("Teléfono").fill("11 5555-0777");
  await page.getByRole("button", { name: "Enviar consulta" }).click();

  await page.getByText("Recibimos tu consulta").waitFor();
  const [news] = (await callApi("GET", "/news?kind=inquiry")).items;
  assert.deepEqual(news.details, { clientName: "Sofía Lema", address: "Honduras 5540" });
  assert.deepEqual(problems, []);
});

test("a link's page loads its photos and font, and browses them full screen", async () => {
  const [property] = (await callApi("GET", "/properties?q=Honduras 5540")).items;
  const url = await createLinkUrl(property.id);
  const { page, problems } = await openPublicPage(browser, url, { width: 1280 });

  await page.getByRole("link", { name: "Foto 2 de 4" }).click();
  await page.getByRole("link", { name: "Foto siguiente" }).click();
  await page.locator("#foto-3").waitFor();
  await page.getByRole("link", { name: "Cerrar" }).click();

  const isLoaded = await page.evaluate(
    `[...document.fonts].every((font) => font.status === "loaded") && document.querySelector(".gallery img").naturalWidth > 0`,
  );
  assert.equal(isLoaded, true);
  assert.equal(await page.locator(".viewer:visible").count(), 0);
  assert.deepEqual(problems, []);
});

test("long texts and amounts do not overflow a 320 px screen", async () => {
  const property = await callApi("POST", "/properties", {
    address: "Avenidadelossesentacaracteressinespacios".repeat(2),
    zone: "Barrio Parque General San Martín de los Arroyos del Norte",
    type: "apartment",
    operation: "rent",
    price: 12_500_000_000,
    currency: "PYG",
    totalM2: 1_250_000,
    publishWeb: true,
  });

  for (const url of [catalogUrl, await createLinkUrl(property.id)]) {
    const { page } = await openPublicPage(browser, url, { width: 320 });
    assert.equal(await page.evaluate("document.documentElement.scrollWidth"), 320);
  }
});

test("the catalogue works inside another site's iframe", async (context) => {
  const page = await browser.newPage({ javaScriptEnabled: false });
  const siteDirectory = mkdtempSync(path.join(tmpdir(), "ochava-site-"));
  context.after(() => rmSync(siteDirectory, { recursive: true }));
  const snippet = `<iframe src="${catalogUrl}" style="width:100%;height:90vh"></iframe>`;
  writeFileSync(path.join(siteDirectory, "index.html"), snippet);
  const site = await serveDirectory(siteDirectory);
  context.after(() => site.stop());
  await page.goto(site.url);
  const frame = page.frameLocator("iframe");

  await frame.getByRole("link", { name: "Honduras 5540" }).click();

  await frame.getByRole("button", { name: "Enviar consulta" }).waitFor();
});
