import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useChangeSignboardStatus, useMoveSignboard } from "../../api/signboards";
import QuickActions from "../../components/common/QuickActions";
import FormSheet from "../../components/forms/FormSheet";
import useSubmit from "../../components/forms/useSubmit";
import useAction from "../../components/modals/useAction";
import useConfirm from "../../components/modals/useConfirm";
import PropertyPickerField from "../../components/records/PropertyPickerField";
import { STATUS_STYLES } from "./statusStyles";

function MoveSheet({ signboard, onClose }) {
  const { t } = useTranslation();
  const moveSignboard = useMoveSignboard();
  const [property, setProperty] = useState(null);
  const form = useForm({ defaultValues: { propertyId: null } });
  const submit = useSubmit(form, () => moveSignboard(signboard, property), {
    successMessage: t("signboards.results.placed"),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t("signboards.placeTitle", { code: signboard.code })}
      onSubmit={submit}
      onClose={onClose}
    >
      <PropertyPickerField
        required
        control={form.control}
        name="propertyId"
        label={t("writeFields.propertyId")}
        isSelectable={({ id }) => id !== signboard.propertyId}
        onSelect={setProperty}
      />
    </FormSheet>
  );
}

export default function SignboardActions({ signboard }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const moveSignboard = useMoveSignboard();
  const changeStatus = useChangeSignboardStatus();
  const [isMoving, setIsMoving] = useState(false);
  const [saveStatus] = useAction(
    (status) =>
      status === "warehouse" ? moveSignboard(signboard, null) : changeStatus(signboard, status),
    { successMessage: t("signboards.results.moved") },
  );

  async function selectStatus(status) {
    const title = t(`signboards.confirmations.${status}`, { code: signboard.code });
    if (await confirm({ title })) saveStatus(status);
  }

  const isPlaced = signboard.status === "placed";
  const actions = [
    {
      icon: isPlaced ? "swap-horizontal-outline" : STATUS_STYLES.placed.icon,
      label: t(isPlaced ? "signboards.actions.move" : "signboards.actions.place"),
      disabled: !isPlaced && signboard.status !== "warehouse",
      onPress: () => setIsMoving(true),
    },
    ...["warehouse", "damaged", "lost"].map((status) => ({
      icon: STATUS_STYLES[status].icon,
      label: t(`signboards.actions.${status}`),
      disabled: status === signboard.status,
      onPress: () => selectStatus(status),
    })),
  ];

  return (
    <>
      <QuickActions actions={actions} />
      {isMoving && <MoveSheet signboard={signboard} onClose={() => setIsMoving(false)} />}
    </>
  );
}
