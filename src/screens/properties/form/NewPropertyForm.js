import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCreateProperty, useUpdateProperty } from "../../../api/properties";
import FormScreen from "../../../components/forms/FormScreen";
import useSubmit from "../../../components/forms/useSubmit";
import { useSession } from "../../../stores/session";
import { getDefaultCurrency } from "../../../utils/properties";
import BasicFields from "./BasicFields";
import FeatureFields, { FEATURE_FIELD_NAMES } from "./FeatureFields";
import PhotosField from "./PhotosField";
import { buildPropertyFields, buildPropertyFormValues } from "./propertyValues";
import PublishingFields from "./PublishingFields";
import usePropertyPin from "./usePropertyPin";
import useSaveWithPhotos from "./useSaveWithPhotos";

const STEP_COUNT = 3;

export default function NewPropertyForm({ initialValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { agency, member } = useSession();
  const createProperty = useCreateProperty();
  const updateProperty = useUpdateProperty();
  const form = useForm({
    defaultValues: buildPropertyFormValues(initialValues, { agency, member }),
  });
  const propertyPin = usePropertyPin(form);
  const [step, setStep] = useState(1);
  // Set once the property exists, so that a retry after a failed photo does not create another.
  const createdPropertyRef = useRef(null);

  useEffect(
    () =>
      form.subscribe({
        name: "operation",
        formState: { values: true },
        callback: ({ name, values }) => {
          if (name !== "operation" || values.price !== null) return;
          form.setValue("currency", getDefaultCurrency(agency, values.operation));
        },
      }),
    [form, agency],
  );

  async function saveFields(values) {
    const fields = buildPropertyFields(values);
    const result = createdPropertyRef.current
      ? await updateProperty(createdPropertyRef.current, fields)
      : await createProperty({ ...fields, status: values.isAppraisal ? "appraisal" : "available" });
    createdPropertyRef.current = { ...fields, id: result.id };
    return result;
  }

  const submit = useSubmit(form, useSaveWithPhotos(form, saveFields), {
    successMessage: t("properties.form.saved"),
    onSuccess: ({ id }) =>
      navigation.replace("PropertyDetail", { propertyId: id, isNewRecord: true }),
    onInvalid: ([name]) => name !== "photos" && setStep(FEATURE_FIELD_NAMES.includes(name) ? 2 : 1),
  });
  const isLastStep = step === STEP_COUNT;

  return (
    <FormScreen
      form={form}
      title={t("properties.form.newTitle")}
      step={step}
      stepCount={STEP_COUNT}
      submitLabel={t(isLastStep ? "common.save" : "common.next")}
      onSubmit={isLastStep ? submit : form.handleSubmit(() => setStep(step + 1))}
      onPreviousStep={() => {
        form.clearErrors();
        setStep(step - 1);
      }}
    >
      {step === 1 && <BasicFields form={form} propertyPin={propertyPin} />}
      {step === 2 && <FeatureFields control={form.control} />}
      {isLastStep && <PhotosField control={form.control} name="photos" />}
      {isLastStep && <PublishingFields control={form.control} />}
    </FormScreen>
  );
}
