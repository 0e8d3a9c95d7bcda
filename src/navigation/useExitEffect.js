import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

/** Calls `effect` when the user closes the current screen, not when another screen covers it. */
export function useExitEffect(effect) {
  const navigation = useNavigation();
  const handleExit = useEffectEvent(effect);
  useEffect(() => navigation.addListener("beforeRemove", () => handleExit()), [navigation]);
}
