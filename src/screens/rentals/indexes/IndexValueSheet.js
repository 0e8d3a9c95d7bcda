import { useForm } from "react-hook-form";

import {
  useCreateIndexValue,
  useDeleteIndexValue,
  useUpdateIndexValue,
} from "../../../api/indexValues";
import Button from "../../../components/common/Button";
import DateField from "../../../components/forms/DateField";
import FormSheet from "../../../components/forms/FormSheet";
import NumberField from "../../../components/forms/NumberField";
import useSubmit from "../../../components/forms/useSubmit";
import useAction from "../../../components/modals/useAction";
import useTextContext from "../../../i18n/useTextContext";
import { useAgency } from "../../../stores/session";
import { joinParts } from "../../../utils/text";
import formatIndexDate from "./formatIndexDate";
import { DEFAULT_INDEX_NAMES, toIndexChoice, toIndexName } from "./indexChoice";
import IndexNameFields from "./IndexNameFields";

/**
 * `record` is a stored value to correct, a missing value to enter (it has no id), or undefined for
 * a new value of any index and date.
 */
export default function IndexValueSheet({ record, onClose }) {
  const context = useTextContext();
  const { t, getToday } = context;
  const createValue = useCreateIndexValue();
  const updateValue = useUpdateIndexValue();
  const deleteValue = useDeleteIndexValue();
  const { country } = useAgency();
  const form = useForm({
    defaultValues: {
      ...toIndexChoice(record?.indexName ?? DEFAULT_INDEX_NAMES[country]),
      date: record?.date ?? getToday(),
      value: record?.value ?? null,
    },
  });
  const { control } = form;

  const submitValue = useSubmit(
    form,
    (values) =>
      record?.id
        ? updateValue(record, values.value)
        : createValue({ ...values, indexName: toIndexName(values) }),
    { successMessage: t("common.saved"), onSuccess: onClose },
  );
  const [confirmDeletion] = useAction(() => deleteValue(record), {
    confirmation: {
      title: t("rentals.indexes.deleteTitle"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    },
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={
        record
          ? joinParts([record.indexName, formatIndexDate(record, context)])
          : t("rentals.indexes.add")
      }
      form={form}
      onSubmit={submitValue}
      onClose={onClose}
      secondaryAction={
        record?.id && (
          <Button variant="dangerText" title={t("common.delete")} onPress={confirmDeletion} />
        )
      }
    >
      {!record && (
        <>
          <IndexNameFields control={control} />
          <DateField
            control={control}
            name="date"
            label={t("rentals.fields.date")}
            hint={t("rentals.indexes.dateHint")}
            required
          />
        </>
      )}
      <NumberField
        control={control}
        name="value"
        label={t("rentals.fields.value")}
        hint={t(record?.id ? "rentals.indexes.correctionHint" : "rentals.indexes.valueHint")}
        grouped={false}
        required
        validate={(value) => value > 0 || "must_be_positive"}
      />
    </FormSheet>
  );
}
