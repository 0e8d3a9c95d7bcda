import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "../../../components/common/Button";
import MapCard from "../../../components/location/MapCard";
import useDefaultViewport from "../../../components/location/useDefaultViewport";
import BottomSheet from "../../../components/modals/BottomSheet";
import { buildPinViewport } from "../../../utils/geo";

/** A large map that pans and zooms, for placing a pin far from where it is. */
export default function PinSheet({ pin, onApply, onClose }) {
  const { t } = useTranslation();
  const defaultViewport = useDefaultViewport();
  const [position, setPosition] = useState(null);

  function applyPin(newPin) {
    onClose();
    onApply(newPin);
  }

  return (
    <BottomSheet
      title={t("search.pin.place")}
      scrollable={false}
      onClose={onClose}
      footer={
        <>
          <Button
            title={t("search.pin.confirm")}
            disabled={!position}
            onPress={() => applyPin(position)}
          />
          {pin && (
            <Button variant="text" title={t("search.pin.remove")} onPress={() => applyPin(null)} />
          )}
        </>
      }
    >
      <MapCard
        isInteractive
        viewport={pin ? buildPinViewport(pin, pin.precision) : defaultViewport}
        pin={position ?? pin}
        caption={t("search.pin.tapHint")}
        onPress={setPosition}
        onMovePin={setPosition}
        style={styles.map}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, height: undefined },
});
