import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import useIsTabScreen from "./useIsTabScreen";

/** Returns the bottom safe-area inset, or 0 while the tab bar or the keyboard covers it. */
export default function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => setIsKeyboardVisible(true)),
      Keyboard.addListener("keyboardDidHide", () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isTabScreen || isKeyboardVisible ? 0 : bottom;
}
