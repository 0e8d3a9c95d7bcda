import { createI18n } from "./createI18n";
import { localizeTemplate } from "./vocabulary";

test.each([
  ["AR", "Departamento: elegí el barrio"],
  ["UY", "Apartamento: elegí el barrio"],
  ["CL", "Departamento: elige la comuna"],
])("localizeTemplate resolves terms and variants for %s", (country, expected) => {
  expect(localizeTemplate("[Apartment]: [elegí el|elige la] [zone]", country)).toBe(expected);
});

test("markers in interpolated values stay unchanged", () => {
  const { t } = createI18n("es", "CL");

  expect(t("common.remove", { name: "[a|b] <[rent]>" })).toBe("Quitar [a|b] <[rent]>");
});
