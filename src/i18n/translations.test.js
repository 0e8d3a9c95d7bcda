import fs from "node:fs";
import path from "node:path";

import { areas } from "./areas";
import { buildTranslations } from "./createI18n";

function flattenStrings(node, prefix = "") {
  return Object.entries(node).flatMap(([key, child]) =>
    typeof child === "string" ? [[prefix + key, child]] : flattenStrings(child, `${prefix}${key}.`),
  );
}

/** Returns the distinct first groups of `pattern` in the non-test files under `directory`. */
function scanSources(directory, extension, pattern) {
  const matches = fs
    .readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith(extension) && !fileName.includes(".test."))
    .flatMap((fileName) => [
      ...fs.readFileSync(path.join(directory, fileName), "utf8").matchAll(pattern),
    ]);
  return [...new Set(matches.map((match) => match[1]))];
}

function listPlaceholders(language) {
  const entries = flattenStrings(buildTranslations(language, "AR"));
  return Object.fromEntries(
    entries.map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );
}

const keys = flattenStrings(buildTranslations("es", "AR")).map(([key]) => key);

test("Spanish and English have the same keys and placeholders", () => {
  expect(listPlaceholders("en")).toEqual(listPlaceholders("es"));
});

test.each(["AR", "UY", "CL", "PY"])("every marker resolves for %s", (country) => {
  const entries = flattenStrings(buildTranslations("es", country));

  expect(entries.filter(([, text]) => /[[\]]/.test(text))).toEqual([]);
});

test("Chilean Spanish has no voseo", () => {
  const voseoPattern =
    /(?<!\p{L})(vos|sos|(ten|pod|quer)és|(agreg|carg|prob|revis|complet|ingres|busc|guard|toc|us|cre|activ|esper|registr|anot|invit|envi|indic)ás?|(eleg|escrib|ped|compart|sub|abr)ís?|(volv|hac|pon)és?)(?!\p{L})/iu;
  const entries = flattenStrings(buildTranslations("es", "CL"));

  expect(entries.filter(([, text]) => voseoPattern.test(text))).toEqual([]);
});

test("every key in the source is translated", () => {
  const keyPattern = new RegExp(
    `(?:\\bt\\(\\s*(?=")|[?:] (?="(?:${Object.keys(areas).join("|")})\\.\\w+\\.))"(\\w+\\.[\\w.]+)"`,
    "g",
  );
  const isTranslated = (usedKey) =>
    keys.some(
      (key) => key === usedKey || key.startsWith(`${usedKey}_`) || key.startsWith(`${usedKey}.`),
    );

  expect(scanSources("src", ".js", keyPattern).filter((key) => !isTranslated(key))).toEqual([]);
});

test("every error code of the server is translated", () => {
  const codes = scanSources("server/ochava", ".py", /\bcode="([a-z_]+)"/g);

  expect(codes.filter((code) => !keys.includes(`errors.${code}`))).toEqual([]);
});

test("no error code is translated in two areas", () => {
  const codes = Object.values(areas).flatMap(({ es }) => Object.keys(es.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
