import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useProperty } from "../../../api/properties";
import ListRow from "../../../components/common/ListRow";
import RowGroup from "../../../components/common/RowGroup";
import BottomSheet from "../../../components/modals/BottomSheet";
import usePropertyText from "../../../components/records/usePropertyText";

/** Calls `onChoose` with "edited", "current", or null when the sheet is closed. */
export default function PriceConflictSheet({ propertyId, editedFields, onChoose }) {
  const { t } = useTranslation();
  const { formatPrice } = usePropertyText();
  const { data: currentProperty, refresh } = useProperty(propertyId);
  const refreshProperty = useEffectEvent(refresh);

  useEffect(() => {
    refreshProperty();
  }, []);

  return (
    <BottomSheet
      title={t("properties.priceConflict.title")}
      subtitle={t("properties.priceConflict.message")}
      onClose={() => onChoose(null)}
    >
      <RowGroup>
        <ListRow
          icon="create-outline"
          title={t("properties.priceConflict.useMine")}
          subtitle={formatPrice(editedFields)}
          hasChevron
          onPress={() => onChoose("edited")}
        />
        <ListRow
          icon="people-outline"
          title={t("properties.priceConflict.keepCurrent")}
          subtitle={currentProperty && formatPrice(currentProperty)}
          hasChevron
          onPress={() => onChoose("current")}
        />
      </RowGroup>
    </BottomSheet>
  );
}
