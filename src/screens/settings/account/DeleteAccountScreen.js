import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useDeleteAccount } from "../../../api/account";
import { useMembers } from "../../../api/members";
import Card from "../../../components/common/Card";
import EmptyState from "../../../components/common/EmptyState";
import Notice from "../../../components/common/Notice";
import QueryState from "../../../components/common/QueryState";
import Screen from "../../../components/common/Screen";
import FormScreen from "../../../components/forms/FormScreen";
import PasswordField from "../../../components/forms/PasswordField";
import TextField from "../../../components/forms/TextField";
import useSubmit from "../../../components/forms/useSubmit";
import { useUnsentEntries } from "../../../offline/DataContext";
import { useSession } from "../../../stores/session";
import { isLastAdmin } from "../../../utils/roles";
import { foldText } from "../../../utils/text";

function DeletionForm({ deletesAgency }) {
  const { t } = useTranslation();
  const { agency } = useSession();
  const deleteAccount = useDeleteAccount();
  const unsentCount = useUnsentEntries().length;
  const textPrefix = `settings.deletion.${deletesAgency ? "agency" : "account"}`;
  const expectedText = deletesAgency ? agency.name : t("settings.deletion.confirmationWord");

  const form = useForm({ defaultValues: { password: "", confirmation: "" } });
  const submitForm = useSubmit(
    form,
    ({ password, confirmation }) =>
      deleteAccount(deletesAgency ? { password, agencyName: confirmation } : { password }),
    { successMessage: t(`${textPrefix}.done`), fieldNames: { agencyName: "confirmation" } },
  );

  return (
    <FormScreen
      title={t(`${textPrefix}.title`)}
      submitLabel={t("common.delete")}
      submitVariant="danger"
      form={form}
      onSubmit={submitForm}
    >
      <EmptyState
        icon="warning-outline"
        tone="error"
        title={t("settings.deletion.irreversible")}
        message={t(`${textPrefix}.message`, { agency: agency.name })}
      />
      {unsentCount > 0 && (
        <Notice message={t("settings.deletion.unsent", { count: unsentCount })} />
      )}
      <Card>
        <PasswordField required control={form.control} name="password" label={t("auth.password")} />
        <TextField
          required
          control={form.control}
          name="confirmation"
          type={deletesAgency ? "name" : "code"}
          label={t("settings.deletion.confirmation", { text: expectedText })}
          validate={(text) =>
            foldText(text.trim()) === foldText(expectedText) || "confirmation_mismatch"
          }
        />
      </Card>
    </FormScreen>
  );
}

/** An agency cannot be left without an admin, so the last one deletes all of it. */
export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { member } = useSession();
  const query = useMembers();

  if (query.items.length === 0) {
    return (
      <Screen title={t("settings.deletion.account.title")}>
        <QueryState padded query={{ ...query, items: undefined }} />
      </Screen>
    );
  }
  const deletesAgency = isLastAdmin(member, query.items);
  // The key discards a confirmation that was typed for the other scope.
  return <DeletionForm key={deletesAgency} deletesAgency={deletesAgency} />;
}
