import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";

import { useCompactProperty } from "../../../api/properties";

/** Proposes the owner, rent and currency of each property that the user picks, and returns it. */
export default function usePropertyDefaults(form, { initialPropertyId }) {
  const propertyId = useWatch({ control: form.control, name: "propertyId" });
  const property = useCompactProperty(propertyId);
  const appliedIdRef = useRef(initialPropertyId);

  useEffect(() => {
    if (!property || property.id === appliedIdRef.current) return;
    appliedIdRef.current = property.id;
    form.setValue("ownerClientId", property.ownerClientId ?? null);
    if (property.price == null) return;
    form.setValue("monthlyRent", property.price);
    form.setValue("currency", property.currency);
    form.setValue("depositCurrency", property.currency);
  }, [form, property]);

  return property;
}
