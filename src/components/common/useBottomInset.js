import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import useIsTabScreen from "./useIsTabScreen";

// The events that KeyboardAvoidingView follows, so that the inset and its padding change together.
const [SHOW_EVENT, HIDE_EVENT] = Platform.select({
  ios: ["keyboardWillShow", "keyboardWillHide"],
  default: ["keyboardDidShow", "keyboardDidHide"],
});

/** Returns the bottom safe-area inset, or 0 while the tab bar or the keyboard covers it. */
export default function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, () => setIsKeyboardVisible(true)),
      Keyboard.addListener(HIDE_EVENT, () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isTabScreen || isKeyboardVisible ? 0 : bottom;
}
