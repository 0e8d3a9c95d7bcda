import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useClient } from "../../api/clients";
import { useCreateInterest, useDeleteInterest, useUpdateInterest } from "../../api/interests";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import FormScreen from "../../components/forms/FormScreen";
import SwitchField from "../../components/forms/SwitchField";
import useSubmit from "../../components/forms/useSubmit";
import DeleteRecordButton from "../../components/records/DeleteRecordButton";
import { goBackIfFocused } from "../../navigation/goBackIfFocused";
import { useAgency } from "../../stores/session";
import InterestFields from "./form/InterestFields";
import { buildInterestFormValues, buildNewInterest } from "./form/interestFormValues";

function DeleteInterestButton({ interest, form }) {
  const navigation = useNavigation();
  const deleteInterest = useDeleteInterest();

  function discardAndDelete() {
    // Without this, closing the form would ask about its unsaved changes.
    form.reset();
    return deleteInterest(interest);
  }

  return (
    <DeleteRecordButton
      textPrefix="clients.interest.delete"
      onDelete={discardAndDelete}
      onSuccess={() => goBackIfFocused(navigation)}
    />
  );
}

function InterestForm({ client, interestId, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const agency = useAgency();
  const createInterest = useCreateInterest();
  const updateInterest = useUpdateInterest();
  const [original] = useState(client.interests.find(({ id }) => id === interestId));
  const form = useForm({
    defaultValues: original
      ? buildInterestFormValues(agency, original)
      : buildNewInterest(agency, client.roles),
  });

  const submitForm = useSubmit(
    form,
    (values) =>
      original
        ? updateInterest(original, values)
        : createInterest({ ...values, clientId: client.id }),
    { successMessage: t("clients.interest.saved"), onSuccess: () => navigation.goBack() },
  );

  return (
    <FormScreen form={form} title={title} subtitle={client.name} onSubmit={submitForm}>
      <InterestFields form={form} />
      {original && (
        <>
          <SwitchField
            control={form.control}
            name="active"
            label={t("clients.interest.active")}
            hint={t("clients.interest.activeHint")}
          />
          <DeleteInterestButton interest={original} form={form} />
        </>
      )}
    </FormScreen>
  );
}

export default function InterestFormScreen({ route }) {
  const { t } = useTranslation();
  const { clientId, interestId } = route.params;
  const query = useClient(clientId);
  const title = t(interestId ? "clients.interest.editTitle" : "clients.interest.newTitle");

  if (query.data) return <InterestForm client={query.data} interestId={interestId} title={title} />;
  return (
    <Screen title={title}>
      <QueryState padded query={query} />
    </Screen>
  );
}
