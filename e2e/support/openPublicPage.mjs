/** Opens `url` without JavaScript. `problems` collects failed requests and policy violations. */
export async function openPublicPage(browser, url, { width = 390, height = 844 } = {}) {
  const context = await browser.newContext({
    javaScriptEnabled: false,
    viewport: { width, height },
  });
  const page = await context.newPage();
  const problems = [];
  page.on("console", (message) => message.type() === "error" && problems.push(message.text()));
  page.on("request", (request) => {
    if (new URL(request.url()).hostname !== "127.0.0.1") problems.push(request.url());
  });
  await page.goto(url);
  return { page, problems };
}
