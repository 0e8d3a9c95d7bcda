import { fillForm, press } from "./interactions";

/** From any tab, opens the first step of a new property's form. */
export async function openNewPropertyForm() {
  await press("Propiedades");
  await press("Agregar propiedad");
}

/** From the first step of a new property's form, completes the other two and saves. */
export async function saveNewProperty({ rooms, hasPhoto } = {}) {
  await press("Siguiente");
  await fillForm({ Ambientes: rooms ?? "" });
  await press("Siguiente");
  if (hasPhoto) await press("Elegir fotos");
  await press("Guardar");
}

/** From any tab, opens the detail of the property at `address`. */
export async function openProperty(address) {
  await press("Propiedades");
  await press(new RegExp(address));
}
