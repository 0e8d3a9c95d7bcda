import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Badge from "../../../components/common/Badge";
import Card from "../../../components/common/Card";
import IconButton from "../../../components/common/IconButton";
import ListRow from "../../../components/common/ListRow";
import Section from "../../../components/common/Section";
import MapCard from "../../../components/location/MapCard";
import useAction from "../../../components/modals/useAction";
import usePropertyText from "../../../components/records/usePropertyText";
import { useServices } from "../../../services/ServicesContext";
import { buildPinViewport, isPreciselyLocated } from "../../../utils/geo";
import { formatUnitAddress, isPartnerProperty } from "../../../utils/properties";

const APPROXIMATE_RADIUS_KM = 1;

export default function LocationSection({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links, map } = useServices();
  const { formatAddress } = usePropertyText();
  const { lat, lng } = property;
  const isPrecise = isPreciselyLocated(property);
  // An approximate position would lead to the middle of the town, so the address is sent instead.
  const destination = isPrecise ? `${lat},${lng}` : formatAddress(property);
  const [openDirections] = useAction(() => links.openUrl(map.buildDirectionsUrl(destination)));
  const openForm = () => navigation.navigate("PropertyForm", { propertyId: property.id });
  const warning = t(lat == null ? "properties.detail.noLocation" : "search.pin.approximateBadge");

  return (
    <Section
      title={t("properties.detail.location")}
      actionLabel={t("search.pin.locate")}
      onAction={isPrecise || isPartnerProperty(property) ? undefined : openForm}
    >
      <Card padded={false}>
        {lat != null && (
          <MapCard
            label={t("search.openInMaps")}
            viewport={buildPinViewport(property, property.locationPrecision)}
            pin={isPrecise ? { lat, lng } : undefined}
            circle={isPrecise ? undefined : { lat, lng, radiusKm: APPROXIMATE_RADIUS_KM }}
            onOpen={openDirections}
            style={styles.map}
          />
        )}
        <ListRow
          title={formatUnitAddress(property)}
          titleAccessory={!isPrecise && <Badge tone="attention" label={warning} />}
          subtitle={property.zone}
          action={
            <IconButton
              icon="navigate-outline"
              tone="primary"
              label={t("search.directions")}
              onPress={openDirections}
            />
          }
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
