import { useTranslation } from "react-i18next";

import PropertyPickerField from "./PropertyPickerField";
import ReferenceRows from "./ReferenceRows";

/** The property of an ad or a cost: a picker for a new record, a link for an existing `record`. */
export default function ParentPropertyField({ control, record, onSelect }) {
  const { t } = useTranslation();
  if (record) return <ReferenceRows record={record} />;
  return (
    <PropertyPickerField
      required
      control={control}
      name="propertyId"
      label={t("writeFields.propertyId")}
      onSelect={onSelect}
    />
  );
}
