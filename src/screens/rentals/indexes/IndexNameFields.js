import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import ChipsField from "../../../components/forms/ChipsField";
import TextField from "../../../components/forms/TextField";
import { INDEX_NAMES } from "../../../utils/rentals";

export default function IndexNameFields({ control }) {
  const { t } = useTranslation();
  const isCustom = useWatch({ control, name: "indexChoice" }) === "other";
  const options = [
    ...INDEX_NAMES.map((name) => ({ value: name, label: name })),
    { value: "other", label: t("rentals.indexes.other") },
  ];
  return (
    <>
      <ChipsField
        control={control}
        name="indexChoice"
        label={t("rentals.fields.index")}
        options={options}
      />
      {isCustom && (
        <TextField
          control={control}
          name="customIndexName"
          label={t("rentals.fields.indexName")}
          autoCapitalize="characters"
          maxLength={30}
          required
        />
      )}
    </>
  );
}
