import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";

import IconButton from "../../../components/common/IconButton";
import TextField from "../../../components/forms/TextField";
import { getPhoneNumbers } from "./clientFormValues";

const MAX_PHONE_COUNT = 10;

function validatePhone(number) {
  return number.trim() === "" || /(\d.*){3}/.test(number) || "invalid_phone";
}

function validateFirstPhone(number, { phones, email }) {
  const hasContact = getPhoneNumbers(phones).length > 0 || email.trim() !== "";
  return hasContact ? validatePhone(number) : "contact_required";
}

export default function PhoneFields({ control }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "phones" });

  return fields.map((field, index) => {
    const isFirst = index === 0;
    const label = isFirst
      ? t("clients.fields.phone")
      : t("clients.fields.numberedPhone", { number: index + 1 });
    const buttonProps = isFirst
      ? {
          icon: "add-circle-outline",
          label: t("clients.form.addPhone"),
          disabled: fields.length >= MAX_PHONE_COUNT,
          onPress: () => append({ number: "" }),
        }
      : {
          icon: "remove-circle-outline",
          label: t("common.remove", { name: label }),
          onPress: () => remove(index),
        };
    return (
      <TextField
        key={field.id}
        control={control}
        name={`phones.${index}.number`}
        type="phone"
        label={label}
        maxLength={40}
        validate={isFirst ? validateFirstPhone : validatePhone}
        right={<IconButton color="primary" {...buttonProps} />}
      />
    );
  });
}
