import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { translateError } from "../../i18n/translateError";
import { showToast, showWriteToast } from "./toast";
import useConfirm from "./useConfirm";

/**
 * Wraps a write that has no form, such as a deletion: asks for `confirmation` (ConfirmDialog
 * props), ignores a double tap and shows the outcome in a toast. Returns `[runAction, isRunning]`.
 */
export default function useAction(action, { confirmation, successMessage, onSuccess } = {}) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isLockedRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...parameters) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    try {
      if (confirmation && !(await confirm(confirmation))) return;
      setIsRunning(true);
      const result = await action(...parameters);
      showWriteToast(t, result, successMessage);
      onSuccess?.(result);
    } catch (error) {
      showToast(translateError(t, error.fields?.[0] ?? error), "error");
    } finally {
      isLockedRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
