import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUpdateProperty } from "../../../api/properties";
import FormScreen from "../../../components/forms/FormScreen";
import useSubmit from "../../../components/forms/useSubmit";
import { useSession } from "../../../stores/session";
import BasicFields from "./BasicFields";
import FeatureFields from "./FeatureFields";
import PhotosField from "./PhotosField";
import PriceConflictSheet from "./PriceConflictSheet";
import { buildPropertyFields, buildPropertyFormValues } from "./propertyValues";
import PublishingFields from "./PublishingFields";
import usePropertyPin from "./usePropertyPin";
import useSaveWithPhotos from "./useSaveWithPhotos";

export default function EditPropertyForm({ property, photosOnly = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const updateProperty = useUpdateProperty();
  // Changes are computed against the record as it was on opening, so a colleague's edits survive.
  const [original] = useState(property);
  const form = useForm({ defaultValues: buildPropertyFormValues(original, session) });
  const propertyPin = usePropertyPin(form, { enabled: !photosOnly });
  const [conflict, setConflict] = useState(null);

  async function resolvePriceConflict(fields) {
    const choice = await new Promise((resolve) => setConflict({ fields, resolve }));
    setConflict(null);
    if (!choice) return false;
    if (choice === "current") {
      return updateProperty(original, { ...fields, price: undefined, currency: undefined });
    }
    return updateProperty(original, fields, { overwritePrice: true });
  }

  async function saveFields(values) {
    const fields = buildPropertyFields(values);
    try {
      return await updateProperty(original, fields);
    } catch (error) {
      if (error.code !== "price_conflict") throw error;
      return resolvePriceConflict(fields);
    }
  }

  const submit = useSubmit(form, useSaveWithPhotos(form, saveFields), {
    successMessage: t("common.saved"),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      form={form}
      title={t("properties.form.editTitle")}
      subtitle={original.address}
      onSubmit={submit}
    >
      {!photosOnly && <BasicFields form={form} property={original} propertyPin={propertyPin} />}
      {!photosOnly && <FeatureFields control={form.control} />}
      <PhotosField control={form.control} name="photos" />
      {!photosOnly && <PublishingFields control={form.control} status={original.status} />}
      {conflict && (
        <PriceConflictSheet
          propertyId={original.id}
          editedFields={conflict.fields}
          onChoose={conflict.resolve}
        />
      )}
    </FormScreen>
  );
}
