import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useMoveSignboard, useSignboards } from "../../api/signboards";
import BottomSheet from "../../components/modals/BottomSheet";
import useAction from "../../components/modals/useAction";
import useConfirm from "../../components/modals/useConfirm";
import RecordOptions from "../../components/records/RecordOptions";
import { joinParts } from "../../utils/text";
import useDebouncedValue from "../../utils/useDebouncedValue";
import SignboardSheet from "./SignboardSheet";
import { STATUS_STYLES } from "./statusStyles";

/** Places a signboard on `property`: one from the warehouse, from another property, or a new one. */
export default function PlaceSignboardSheet({ property, onClose }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [searchText, setSearchText] = useState("");
  const [isCreating, setIsCreating] = useState(false);
  const query = useSignboards({ q: useDebouncedValue(searchText.trim()) });
  const [moveSignboard] = useAction(useMoveSignboard(), {
    successMessage: t("signboards.results.placed"),
    onSuccess: onClose,
  });
  const options = [
    ...query.items.filter(({ status }) => status === "warehouse"),
    ...query.items.filter(({ propertyId }) => propertyId && propertyId !== property.id),
  ];

  async function selectSignboard(signboard) {
    const confirmation = {
      title: t("signboards.takeTitle", { code: signboard.code }),
      message: t("signboards.takeMessage", { address: signboard.propertyAddress }),
      confirmLabel: t("signboards.actions.move"),
    };
    if (!signboard.propertyId || (await confirm(confirmation))) moveSignboard(signboard, property);
  }

  function getRowProps({ code, size, status, propertyAddress }) {
    const location = propertyAddress ?? t(`signboards.statuses.${status}`);
    return { ...STATUS_STYLES[status], title: code, subtitle: joinParts([location, size]) };
  }

  return (
    <BottomSheet
      title={t("signboards.place")}
      subtitle={property.address}
      scrollable={false}
      onClose={onClose}
    >
      <RecordOptions
        query={{ ...query, items: options }}
        searchText={searchText}
        onChangeSearchText={setSearchText}
        searchPlaceholder={t("signboards.search")}
        emptyMessage={t("signboards.noneAvailable")}
        getRowProps={getRowProps}
        onSelect={selectSignboard}
        createLabel={t("signboards.newTitle")}
        onCreate={() => setIsCreating(true)}
      />
      {isCreating && (
        <SignboardSheet
          initialCode={searchText.trim()}
          onCreate={selectSignboard}
          onClose={() => setIsCreating(false)}
        />
      )}
    </BottomSheet>
  );
}
