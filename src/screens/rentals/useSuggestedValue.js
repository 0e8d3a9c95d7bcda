import { useEffect, useRef } from "react";

/** Fills `name` with `suggestion` whenever it changes, until the user types another value. */
export default function useSuggestedValue(form, name, suggestion) {
  const previousRef = useRef(form.getValues(name));
  useEffect(() => {
    if (form.getValues(name) === previousRef.current) form.setValue(name, suggestion);
    previousRef.current = suggestion;
  }, [form, name, suggestion]);
}
