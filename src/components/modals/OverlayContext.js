import { createContext } from "react";

/** `{setLayer(id, element), removeLayer(id)}`, provided by OverlayProvider. */
export const OverlayContext = createContext(null);
