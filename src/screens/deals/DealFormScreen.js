import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCompactClient } from "../../api/clients";
import { useCreateDeal, useDeal, useUpdateDeal } from "../../api/deals";
import { useCompactProperty, useProperty } from "../../api/properties";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import FormScreen from "../../components/forms/FormScreen";
import TextField from "../../components/forms/TextField";
import useSubmit from "../../components/forms/useSubmit";
import ClientPickerField from "../../components/records/ClientPickerField";
import MemberPickerField from "../../components/records/MemberPickerField";
import PropertyPickerField from "../../components/records/PropertyPickerField";
import usePropertyText from "../../components/records/usePropertyText";
import { useSession } from "../../stores/session";
import { CLIENT_ROLES_BY_OPERATION, isOnMarket } from "../../utils/properties";
import { buildFormValues } from "../../utils/records";
import { joinParts } from "../../utils/text";
import {
  ClosingDateField,
  CommissionFields,
  DepositFields,
  normalizeTerms,
  PriceField,
} from "./dealFields";

const EMPTY_TERMS = { price: null, buyerCommissionPct: null, sellerCommissionPct: null, notes: "" };

function AgentAndNotesFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <MemberPickerField
        required
        control={control}
        name="agentId"
        label={t("deals.fields.agent")}
      />
      <TextField multiline control={control} name="notes" label={t("deals.fields.notes")} />
    </>
  );
}

function NewDealForm({ initialProperty, initialClientId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { agency, member } = useSession();
  const { formatPrice } = usePropertyText();
  const createDeal = useCreateDeal();
  const form = useForm({
    defaultValues: {
      ...EMPTY_TERMS,
      propertyId: initialProperty?.id ?? null,
      clientId: initialClientId ?? null,
      currency: initialProperty?.currency ?? agency.defaultSaleCurrency,
      agentId: member.id,
    },
  });
  const { control } = form;
  const [propertyId, clientId] = useWatch({ control, name: ["propertyId", "clientId"] });
  const property = useCompactProperty(propertyId) ?? initialProperty;
  const client = useCompactClient(clientId);
  const operation = property?.operation ?? "sale";

  const submit = useSubmit(
    form,
    (values) => createDeal({ property, client }, normalizeTerms(values)),
    {
      successMessage: t("deals.results.offer"),
      onSuccess: ({ id }) => navigation.replace("DealDetail", { dealId: id }),
    },
  );

  function adoptCurrency({ currency }) {
    if (currency && form.getValues("price") === null) form.setValue("currency", currency);
  }

  return (
    <FormScreen form={form} title={t("deals.newTitle")} onSubmit={submit}>
      <PropertyPickerField
        required
        control={control}
        name="propertyId"
        label={t("writeFields.propertyId")}
        hint={property && t("deals.listedPrice", { price: formatPrice(property) })}
        isSelectable={isOnMarket}
        onSelect={adoptCurrency}
      />
      <ClientPickerField
        required
        control={control}
        name="clientId"
        label={t("writeFields.clientId")}
        newClientRole={CLIENT_ROLES_BY_OPERATION[operation]}
        validate={(id) => id !== property?.ownerClientId || "client_is_owner"}
      />
      <PriceField control={control} label={t("deals.prices.offer")} />
      <CommissionFields control={control} operation={operation} />
      <AgentAndNotesFields control={control} />
    </FormScreen>
  );
}

function EditDealForm({ deal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateDeal = useUpdateDeal();
  const [original] = useState(deal);
  const isClosed = original.stage === "closed";
  const defaults = {
    ...EMPTY_TERMS,
    currency: null,
    agentId: null,
    deposit: null,
    depositCurrency: original.currency,
    depositExpiresOn: null,
    closedOn: null,
  };
  const form = useForm({ defaultValues: buildFormValues(defaults, original) });
  const { control } = form;
  const submit = useSubmit(form, (values) => updateDeal(original, normalizeTerms(values)), {
    successMessage: t("common.saved"),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      form={form}
      title={t("deals.editTitle")}
      subtitle={joinParts([original.propertyAddress, original.clientName])}
      onSubmit={submit}
    >
      <PriceField control={control} label={t(`deals.prices.${original.stage}`)} />
      {isClosed && <ClosingDateField control={control} />}
      {original.stage !== "offer" && <DepositFields control={control} />}
      <CommissionFields control={control} operation={original.operation} />
      <AgentAndNotesFields control={control} />
    </FormScreen>
  );
}

/** Edits `dealId`, or starts an offer, optionally for `propertyId` or `clientId`. */
export default function DealFormScreen({ route }) {
  const { t } = useTranslation();
  const { dealId, propertyId, clientId } = route.params;
  const dealQuery = useDeal(dealId);
  const propertyQuery = useProperty(propertyId);

  if (dealQuery.data) return <EditDealForm deal={dealQuery.data} />;
  if (!dealId && (!propertyId || propertyQuery.data)) {
    return <NewDealForm initialProperty={propertyQuery.data} initialClientId={clientId} />;
  }
  return (
    <Screen title={t(dealId ? "deals.editTitle" : "deals.newTitle")}>
      <QueryState padded query={dealId ? dealQuery : propertyQuery} />
    </Screen>
  );
}
