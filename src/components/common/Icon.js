import Ionicons from "@expo/vector-icons/Ionicons";

import { colors } from "../../styles/theme";

/** A decorative Ionicons glyph. `color` is a key of `colors`. */
export default function Icon({ name, size = 22, color = "text", style }) {
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
