import { useEffect, useRef } from "react";
import { get } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { translateError } from "../../i18n/translateError";
import { showToast, showWriteToast } from "../modals/toast";

/**
 * Returns the submit handler of `form`. It validates, calls `save(values)` once per double tap,
 * and puts an ApiError beside its fields or in FormError. `save` returns false to keep the form
 * open. `fieldNames` maps the server's field names to the form's where they differ.
 */
export default function useSubmit(
  form,
  save,
  { successMessage, onSuccess, onInvalid, fieldNames = {} } = {},
) {
  const { t } = useTranslation();
  const isLockedRef = useRef(false);
  const isMountedRef = useRef(true);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function showError(error) {
    const fieldErrors = (error.fields ?? []).map(({ field, code }) => ({
      name: fieldNames[field] ?? field,
      code,
    }));
    const ownErrors = fieldErrors.filter(({ name }) => get(form.getValues(), name) !== undefined);
    for (const { name, code } of ownErrors) {
      form.setError(name, { type: "server", message: translateError(t, { code }) });
    }
    if (ownErrors.length > 0) onInvalid?.(ownErrors.map(({ name }) => name));
    else form.setError("root.server", { message: translateError(t, fieldErrors[0] ?? error) });
  }

  async function saveValues(values) {
    try {
      const result = await save(values);
      if (result === false) return;
      showWriteToast(t, result, successMessage);
      if (!isMountedRef.current) return;
      form.reset(form.getValues());
      onSuccess?.(result);
    } catch (error) {
      if (isMountedRef.current) showError(error);
      // The back button or gesture can close the form while it saves.
      else showToast(translateError(t, error.fields?.[0] ?? error), "error");
    }
  }

  return async function submitForm() {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    try {
      form.clearErrors();
      await form.handleSubmit(saveValues, (errors) => onInvalid?.(Object.keys(errors)))();
    } finally {
      isLockedRef.current = false;
    }
  };
}
