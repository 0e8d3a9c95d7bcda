import { CLIENT_ROLES_BY_OPERATION } from "../../../utils/properties";
import { buildFormValues } from "../../../utils/records";

const EMPTY_CLIENT = {
  name: "",
  email: "",
  roles: [],
  leadSource: null,
  taxId: "",
  notes: "",
  agentId: null,
};

/** A field array holds objects, and the form always shows at least one phone. */
export function buildPhoneRows(phones) {
  return (phones.length > 0 ? phones : [""]).map((number) => ({ number }));
}

export function getPhoneNumbers(phoneRows) {
  return [...new Set(phoneRows.map(({ number }) => number.trim()).filter(Boolean))];
}

/** `client` is undefined for a new client, who is assigned to `memberId`. */
export function buildClientFormValues(client, memberId) {
  const values = {
    ...buildFormValues(EMPTY_CLIENT, client),
    phones: buildPhoneRows(client?.phones ?? []),
  };
  return client ? values : { ...values, agentId: memberId, interests: [] };
}

/** Converts the form's values to the API's. Each interest adds the role that it implies. */
export function buildClientBody(values) {
  const impliedRoles = (values.interests ?? []).map(
    ({ operation }) => CLIENT_ROLES_BY_OPERATION[operation],
  );
  return {
    ...values,
    name: values.name.trim(),
    email: values.email.trim(),
    phones: getPhoneNumbers(values.phones),
    roles: [...new Set([...values.roles, ...impliedRoles])],
  };
}
