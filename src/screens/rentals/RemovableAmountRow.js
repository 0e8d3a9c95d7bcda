import { useTranslation } from "react-i18next";

import IconButton from "../../components/common/IconButton";
import ListRow from "../../components/common/ListRow";
import useAction from "../../components/modals/useAction";

/** A charge line or a deduction. Without `onRemove` it is read-only. */
export default function RemovableAmountRow({ title, value, isPending, onRemove }) {
  const { t } = useTranslation();
  const label = t("common.remove", { name: title });
  const [confirmRemoval] = useAction(onRemove, {
    confirmation: {
      title: t("rentals.removeTitle", { name: title }),
      confirmLabel: t("common.clear"),
      isDestructive: true,
    },
    successMessage: t("common.saved"),
  });
  return (
    <ListRow
      title={title}
      value={value}
      isPending={isPending}
      action={
        onRemove && (
          <IconButton
            icon="trash-outline"
            color="secondaryText"
            label={label}
            onPress={() => confirmRemoval()}
          />
        )
      }
    />
  );
}
