import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCompactClient } from "../../../api/clients";
import { useCreateLease, useLease, useUpdateLease } from "../../../api/leases";
import QueryState from "../../../components/common/QueryState";
import Screen from "../../../components/common/Screen";
import FormScreen from "../../../components/forms/FormScreen";
import useSubmit from "../../../components/forms/useSubmit";
import useTextContext from "../../../i18n/useTextContext";
import { useAgency } from "../../../stores/session";
import { buildLeaseFormValues, buildRenewal, toLeaseBody } from "./leaseValues";
import PartiesStep from "./PartiesStep";
import ScheduleStep from "./ScheduleStep";
import TermsStep from "./TermsStep";
import usePropertyDefaults from "./usePropertyDefaults";

const STEPS = ["parties", "terms", "schedule"];
const PARTY_FIELDS = [
  "propertyId",
  "tenantClientId",
  "ownerClientId",
  "guarantorName",
  "guarantorPhone",
  "notes",
];

/** `source` fills the form. With `isEditing` it is the lease to change. */
function LeaseForm({ source, isEditing, title }) {
  const { t, getToday } = useTextContext();
  const navigation = useNavigation();
  const agency = useAgency();
  const [original] = useState(source);
  const [step, setStep] = useState(1);
  const form = useForm({
    defaultValues: buildLeaseFormValues(original, { agency, today: getToday() }),
  });
  const lease = isEditing ? original : undefined;
  const property = usePropertyDefaults(form, {
    initialPropertyId: original.id && original.propertyId,
  });
  const tenant = useCompactClient(useWatch({ control: form.control, name: "tenantClientId" }));
  const createLease = useCreateLease();
  const updateLease = useUpdateLease();

  function saveLease(values) {
    const body = toLeaseBody(values, getToday());
    if (lease) return updateLease(lease, body);
    return createLease(
      { ...body, status: values.isActive ? "active" : "draft" },
      {
        propertyAddress: property?.address,
        unitNumber: property?.unitNumber,
        tenantName: tenant?.name,
      },
    );
  }

  const submitLease = useSubmit(form, saveLease, {
    successMessage: t("rentals.form.saved"),
    onInvalid: (names) => setStep(names.some((name) => PARTY_FIELDS.includes(name)) ? 1 : 2),
    onSuccess: ({ id }) =>
      lease ? navigation.goBack() : navigation.replace("LeaseDetail", { leaseId: id }),
  });
  const showNextStep = form.handleSubmit(() => setStep(step + 1));
  const isLastStep = step === STEPS.length;

  return (
    <FormScreen
      title={title}
      subtitle={t(`rentals.form.steps.${STEPS[step - 1]}`)}
      form={form}
      step={step}
      stepCount={STEPS.length}
      submitLabel={t(isLastStep ? "common.save" : "common.next")}
      onSubmit={isLastStep ? submitLease : showNextStep}
      onPreviousStep={() => setStep(step - 1)}
    >
      {step === 1 && <PartiesStep control={form.control} lease={lease} />}
      {step === 2 && <TermsStep form={form} lease={lease} />}
      {step === 3 && <ScheduleStep form={form} lease={lease} />}
    </FormScreen>
  );
}

/** Its parameters are `{leaseId}` to edit, `{renewedLeaseId}` to renew, or `{propertyId?}`. */
export default function LeaseFormScreen({ route }) {
  const { t } = useTranslation();
  const { leaseId, renewedLeaseId, propertyId } = route.params;
  const query = useLease(leaseId ?? renewedLeaseId);

  if (!leaseId && !renewedLeaseId) {
    return <LeaseForm source={{ propertyId }} title={t("rentals.form.newTitle")} />;
  }
  const title = t(leaseId ? "rentals.form.editTitle" : "rentals.form.renewTitle");
  if (!query.data) {
    return (
      <Screen title={title}>
        <QueryState query={query} padded />
      </Screen>
    );
  }
  const source = leaseId ? query.data : buildRenewal(query.data);
  return <LeaseForm source={source} isEditing={Boolean(leaseId)} title={title} />;
}
