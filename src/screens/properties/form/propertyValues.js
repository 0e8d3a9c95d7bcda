import { getDefaultCurrency } from "../../../utils/properties";
import { buildFormValues } from "../../../utils/records";

export function buildPropertyFormValues(property, { agency, member }) {
  const defaultValues = {
    operation: "sale",
    type: "apartment",
    address: "",
    unitNumber: "",
    zone: "",
    lat: null,
    lng: null,
    locationPrecision: null,
    price: null,
    currency: getDefaultCurrency(agency, property?.operation),
    isAppraisal: false,
    coveredM2: null,
    totalM2: null,
    ownerClientId: null,
    rooms: null,
    bedroomCount: null,
    bathroomCount: null,
    buildingFee: null,
    buildingFeeCurrency: agency.localCurrency,
    description: "",
    agentId: property?.id ? null : member.id,
    photos: [],
    publishWeb: false,
    shared: false,
  };
  return buildFormValues(defaultValues, property);
}

/** Returns the API fields of the form's `values`. A currency is sent only with its amount. */
export function buildPropertyFields({ photos, isAppraisal, ...values }) {
  return {
    ...values,
    address: values.address.trim(),
    currency: values.price === null ? undefined : values.currency,
    buildingFeeCurrency: values.buildingFee === null ? undefined : values.buildingFeeCurrency,
  };
}
