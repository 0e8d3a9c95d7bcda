import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "../common/Button";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import FieldFrame from "../forms/FieldFrame";
import Input from "../forms/Input";
import Portal from "../modals/Portal";
import SheetPanel from "../modals/SheetPanel";
import CurrentPositionButton from "./CurrentPositionButton";
import LocationAlternatives from "./LocationAlternatives";
import LookupErrorNotice from "./LookupErrorNotice";
import MapCard from "./MapCard";
import PositionNotice from "./PositionNotice";
import useAddressLookup from "./useAddressLookup";
import useCurrentPosition from "./useCurrentPosition";
import useDefaultViewport from "./useDefaultViewport";
import useDistanceText from "./useDistanceText";

const RADII_KM = [0.5, 1, 1.5, 3, 5, 10, 25];
const DEFAULT_RADIUS_KM = 1.5;

function AreaPanel({ area, initialPlace = "", onApply, onClose }) {
  const { t } = useTranslation();
  const { formatDistance } = useDistanceText();
  const defaultViewport = useDefaultViewport();
  const [placeText, setPlaceText] = useState(area ? "" : initialPlace);
  const [chosenCenter, setChosenCenter] = useState(area);
  const [radiusKm, setRadiusKm] = useState(area?.radiusKm ?? DEFAULT_RADIUS_KM);
  const lookup = useAddressLookup(placeText.trim());
  const center = chosenCenter ?? lookup.answer;
  const circle = center && { lat: center.lat, lng: center.lng, radiusKm };

  function choosePoint(point) {
    setPlaceText("");
    setChosenCenter(point);
  }

  const currentPosition = useCurrentPosition((position) =>
    choosePoint({ ...position, label: t("search.position.mine") }),
  );

  function applyArea() {
    onClose();
    onApply({ ...circle, label: center.label?.split(",")[0] });
  }

  return (
    <SheetPanel
      title={t("search.area.title")}
      onClose={onClose}
      footer={<Button title={t("common.apply")} disabled={!circle} onPress={applyArea} />}
    >
      <Input
        label={t("search.area.place")}
        placeholder={t("search.area.placePlaceholder")}
        value={placeText}
        onChangeText={(text) => {
          setPlaceText(text);
          setChosenCenter(null);
        }}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={200}
        hint={lookup.isLoading && placeText ? t("search.lookup.loading") : center?.label}
        errorText={lookup.isNotFound ? t("search.area.notFound") : undefined}
        right={<CurrentPositionButton currentPosition={currentPosition} />}
      />
      <PositionNotice currentPosition={currentPosition} />
      <LookupErrorNotice lookup={lookup} />
      <LocationAlternatives locations={lookup.answer?.alternatives} onSelect={setChosenCenter} />
      <MapCard
        isInteractive
        viewport={circle ?? defaultViewport}
        circle={circle}
        pin={center}
        caption={t("search.area.tapHint")}
        onPress={choosePoint}
        onMovePin={choosePoint}
        style={styles.map}
      />
      <FieldFrame label={t("search.area.radius")} hint={t("search.area.precisionHint")}>
        <ChipRow wrap>
          {RADII_KM.map((value) => (
            <Chip
              key={value}
              accessibilityRole="radio"
              label={formatDistance(value * 1000)}
              isSelected={value === radiusKm}
              onPress={() => setRadiusKm(value)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
    </SheetPanel>
  );
}

/**
 * Chooses a circle around a place, a tapped point or the current position. `area` and the argument
 * of `onApply` are `{lat, lng, radiusKm, label?}`.
 */
export default function AreaSheet(panelProps) {
  return (
    <Portal onClose={panelProps.onClose}>
      <AreaPanel {...panelProps} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  map: { height: 230 },
});
