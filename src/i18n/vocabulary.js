import { capitalizeText } from "../utils/text";

const DEFAULT_TERMS = {
  rent: "alquiler",
  rents: "alquileres",
  rented: "alquilada",
  tenant: "inquilino",
  tenants: "inquilinos",
  apartment: "departamento",
  apartments: "departamentos",
  buildingFee: "expensas",
  zone: "barrio",
  zones: "barrios",
  signboard: "cartel",
  signboards: "carteles",
  garage: "cochera",
  taxId: "CUIT",
};

const COUNTRY_TERMS = {
  AR: DEFAULT_TERMS,
  UY: {
    ...DEFAULT_TERMS,
    apartment: "apartamento",
    apartments: "apartamentos",
    buildingFee: "gastos comunes",
    garage: "garaje",
    taxId: "RUT",
  },
  CL: {
    ...DEFAULT_TERMS,
    rent: "arriendo",
    rents: "arriendos",
    rented: "arrendada",
    tenant: "arrendatario",
    tenants: "arrendatarios",
    buildingFee: "gastos comunes",
    zone: "comuna",
    zones: "comunas",
    signboard: "letrero",
    signboards: "letreros",
    garage: "estacionamiento",
    taxId: "RUT",
  },
  PY: { ...DEFAULT_TERMS, taxId: "RUC" },
};

/**
 * Resolves the markers of a Spanish `template` for `country`. `[Cargá|Carga]` selects the second
 * variant in Chile and the first elsewhere. `[rent]` inserts a term, and `[Rent]` capitalizes it.
 */
export function localizeTemplate(template, country) {
  return template
    .replace(/\[([^[\]|]*)\|([^[\]|]*)\]/g, country === "CL" ? "$2" : "$1")
    .replace(/\[(\w)(\w*)\]/g, (marker, initial, rest) => {
      const term = COUNTRY_TERMS[country][initial.toLowerCase() + rest];
      if (!term) return marker;
      return initial === initial.toLowerCase() ? term : capitalizeText(term);
    });
}
