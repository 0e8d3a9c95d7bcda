import { createContext } from "react";

import { spacing } from "../../styles/theme";

/** The bottom padding with which scrolling content clears the home bar and the floating button. */
export const ContentInsetContext = createContext(spacing.xl);
