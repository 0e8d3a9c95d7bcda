import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import IconButton from "../../../components/common/IconButton";
import Notice from "../../../components/common/Notice";
import LocationAlternatives from "../../../components/location/LocationAlternatives";
import LookupErrorNotice from "../../../components/location/LookupErrorNotice";
import MapCard from "../../../components/location/MapCard";
import { useServices } from "../../../services/ServicesContext";
import { spacing } from "../../../styles/theme";
import { buildPinViewport, measureMeters } from "../../../utils/geo";
import PinSheet from "./PinSheet";

// Closer than this, a placed pin and the geocoded address are the same building.
const SAME_LOCATION_METERS = 150;

function PinNotice({ pin, isPlaced, placePin, lookup: { answer, isNotFound }, onOpenMap }) {
  const { t } = useTranslation();
  const mapAction = { actionLabel: t("search.pin.mark"), onAction: onOpenMap };
  const isAnswerElsewhere =
    isPlaced &&
    answer &&
    answer.precision !== "locality" &&
    (!pin || measureMeters(pin, answer) > SAME_LOCATION_METERS);

  if (isAnswerElsewhere) {
    return (
      <Notice
        icon="location-outline"
        message={t("search.pin.elsewhere", { label: answer.label })}
        actionLabel={t("search.pin.move")}
        onAction={() => placePin(answer)}
      />
    );
  }
  if (!pin) {
    if (!isNotFound && !isPlaced) return null;
    const message = t(isPlaced ? "search.pin.none" : "search.pin.notFound");
    return <Notice tone="neutral" icon="location-outline" message={message} {...mapAction} />;
  }
  if (pin.precision === "locality") {
    const label = isPlaced ? undefined : answer?.label;
    const message = t(label ? "search.pin.approximateAt" : "search.pin.approximate", { label });
    return <Notice message={message} {...mapAction} />;
  }
  // Without a map, this is the only sign that the property has a position.
  if (onOpenMap) return null;
  const message = (!isPlaced && answer?.label) || t("search.pin.located");
  return <Notice tone="primary" icon="location-outline" message={message} />;
}

/** The map under the address. `propertyPin` comes from usePropertyPin. */
export default function PinField({ propertyPin }) {
  const { t } = useTranslation();
  const { map } = useServices();
  const { pin, isPlaced, placePin, lookup } = propertyPin;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The map stays while the next answer is on its way, so that the form does not jump.
  const [shownPin, setShownPin] = useState(pin);
  const isShown = ["lat", "lng", "precision"].every((key) => pin?.[key] === shownPin?.[key]);
  if (!isShown && (pin || !(lookup.isLoading || (lookup.answer && !isPlaced)))) setShownPin(pin);
  const openSheet = map.isAvailable ? () => setIsSheetOpen(true) : undefined;

  return (
    <>
      {shownPin && (
        <MapCard
          viewport={buildPinViewport(shownPin, shownPin.precision)}
          pin={pin}
          caption={t(pin ? "search.pin.dragHint" : "search.lookup.loading")}
          onMovePin={placePin}
          onPress={openSheet}
        >
          <IconButton
            icon="expand-outline"
            tone="overlay"
            label={t("search.pin.place")}
            onPress={openSheet}
            style={styles.expandButton}
          />
        </MapCard>
      )}
      <PinNotice {...propertyPin} onOpenMap={openSheet} />
      <LookupErrorNotice lookup={lookup} />
      {!isPlaced && (
        <LocationAlternatives locations={lookup.answer?.alternatives} onSelect={placePin} />
      )}
      {isSheetOpen && (
        <PinSheet pin={pin} onApply={placePin} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  expandButton: { position: "absolute", top: spacing.sm, right: spacing.sm },
});
