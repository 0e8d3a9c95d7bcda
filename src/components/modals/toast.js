import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

/** `type` is "success", "pending" or "error". */
export function showToast(message, type = "success") {
  Toast.show({ type, text1: message, visibilityTime: type === "error" ? 5000 : 2500 });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Confirms a write with `message`, or says that it is queued when `result.isPending`. */
export function showWriteToast(t, result, message) {
  if (result?.isPending) showToast(t("common.savedPending"), "pending");
  else if (message) showToast(message);
}
