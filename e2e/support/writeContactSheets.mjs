import { readFileSync } from "node:fs";
import path from "node:path";

const SCREENS_PER_SHEET = 4;

function renderSheet(filePaths, width) {
  const figures = filePaths.map(
    (filePath) => `
      <figure style="margin: 0; text-align: center">
        <img width="${width}" style="display: block; border-radius: 28px; margin-bottom: 6px"
          src="data:image/png;base64,${readFileSync(filePath, "base64")}" />
        ${path.parse(filePath).name}
      </figure>`,
  );
  return `
    <main style="display: inline-flex; gap: 24px; padding: 24px; background: #D9DFDE; font: 13px sans-serif">
      ${figures.join("")}
    </main>`;
}

/** Writes `sheet-<n>.png` files that show the screenshots side by side, and returns their paths. */
export async function writeContactSheets(browser, { filePaths, width, outputDirectory }) {
  const page = await browser.newPage({ viewport: { width: 2400, height: 1000 } });
  const sheetPaths = [];
  for (let index = 0; index < filePaths.length; index += SCREENS_PER_SHEET) {
    const sheetPath = path.join(outputDirectory, `sheet-${sheetPaths.length + 1}.png`);
    await page.setContent(renderSheet(filePaths.slice(index, index + SCREENS_PER_SHEET), width));
    await page.locator("main").screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
