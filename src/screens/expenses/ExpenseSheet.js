import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  useCreateExpense,
  useDeleteExpense,
  useExpenseCategories,
  useUpdateExpense,
} from "../../api/expenses";
import AmountField from "../../components/forms/AmountField";
import DateField from "../../components/forms/DateField";
import FormSheet from "../../components/forms/FormSheet";
import SuggestedTextField from "../../components/forms/SuggestedTextField";
import TextField from "../../components/forms/TextField";
import useSubmit from "../../components/forms/useSubmit";
import DeleteRecordButton from "../../components/records/DeleteRecordButton";
import { useAgency } from "../../stores/session";
import { matchesSearchQuery } from "../../utils/matchesSearchQuery";
import { buildFormValues } from "../../utils/records";
import { foldText } from "../../utils/text";

const SUGGESTED_CATEGORIES = [
  "office",
  "salaries",
  "utilities",
  "taxes",
  "marketing",
  "signs",
  "fees",
  "travel",
  "supplies",
];

const MAX_SUGGESTION_COUNT = 6;

/** The agency's own categories first. Typing narrows them, until the text is one of them. */
function useCategorySuggestions(text) {
  const { t } = useTranslation();
  const ownNames = useExpenseCategories().items;
  const foldedNames = ownNames.map(foldText);
  const suggestedNames = SUGGESTED_CATEGORIES.map((key) => t(`expenses.categories.${key}`));
  const names = [
    ...ownNames,
    ...suggestedNames.filter((name) => !foldedNames.includes(foldText(name))),
  ];
  const searchText = names.includes(text) ? "" : text;
  return names
    .filter((name) => matchesSearchQuery([name], searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Edits `expense`, or adds one on `defaultDate`. `onSaved` receives the saved values. */
export default function ExpenseSheet({ expense, defaultDate, onSaved, onClose }) {
  const { t } = useTranslation();
  const { localCurrency } = useAgency();
  const createExpense = useCreateExpense();
  const updateExpense = useUpdateExpense();
  const deleteExpense = useDeleteExpense();
  const defaults = {
    category: "",
    amount: null,
    currency: localCurrency,
    date: defaultDate,
    note: "",
  };
  const form = useForm({ defaultValues: buildFormValues(defaults, expense) });
  const { control } = form;
  const suggestions = useCategorySuggestions(useWatch({ control, name: "category" }));

  const submit = useSubmit(
    form,
    (values) => (expense ? updateExpense(expense, values) : createExpense(values)),
    {
      successMessage: t("expenses.saved"),
      onSuccess() {
        onSaved(form.getValues());
        onClose();
      },
    },
  );

  return (
    <FormSheet
      form={form}
      title={t(expense ? "expenses.editTitle" : "expenses.newTitle")}
      onSubmit={submit}
      onClose={onClose}
    >
      <SuggestedTextField
        required
        control={control}
        name="category"
        label={t("expenses.fields.category")}
        suggestions={suggestions}
      />
      <AmountField
        required
        control={control}
        name="amount"
        currencyName="currency"
        label={t("expenses.fields.amount")}
      />
      <DateField required control={control} name="date" label={t("expenses.fields.date")} />
      <TextField control={control} name="note" label={t("expenses.fields.note")} />
      {expense && (
        <DeleteRecordButton
          textPrefix="expenses.delete"
          onDelete={() => deleteExpense(expense)}
          onSuccess={onClose}
        />
      )}
    </FormSheet>
  );
}
