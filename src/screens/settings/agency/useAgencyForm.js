import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUpdateAgency } from "../../../api/agency";
import useSubmit from "../../../components/forms/useSubmit";
import { useAgency } from "../../../stores/session";
import { buildFormValues } from "../../../utils/records";

/** A form over the agency's fields that `emptyValues` names. Saving closes the screen. */
export default function useAgencyForm(emptyValues) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateAgency = useUpdateAgency();
  // Changes are computed against the agency as it was opened, so a colleague's edits survive.
  const [original] = useState(useAgency());
  const form = useForm({ defaultValues: buildFormValues(emptyValues, original) });
  const submitForm = useSubmit(form, (values) => updateAgency(original, values), {
    successMessage: t("common.saved"),
    onSuccess: () => navigation.goBack(),
  });
  return { form, submitForm };
}
