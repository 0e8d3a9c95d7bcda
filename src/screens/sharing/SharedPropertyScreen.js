import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet } from "react-native";

import { useSharedProperty } from "../../api/sharing";
import EmptyState from "../../components/common/EmptyState";
import Notice from "../../components/common/Notice";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import Skeleton from "../../components/common/Skeleton";
import DescriptionSection from "../properties/detail/DescriptionSection";
import GalleryHeader from "../properties/detail/GalleryHeader";
import LocationSection from "../properties/detail/LocationSection";
import PropertyGallery from "../properties/detail/PropertyGallery";
import SummaryCard from "../properties/detail/SummaryCard";
import ContactActionBar from "./received/ContactActionBar";
import ListingAgencySection from "./received/ListingAgencySection";
import ListingFactsSection from "./received/ListingFactsSection";

export default function SharedPropertyScreen({ route }) {
  const { t } = useTranslation();
  const query = useSharedProperty(route.params.propertyId);
  const [scrollY] = useState(() => new Animated.Value(0));
  const property = query.data;

  if (!property) {
    return (
      <Screen title={t("sharing.detail.title")}>
        <ScrollContent>
          {query.error?.status === 404 ? (
            <EmptyState
              icon="eye-off-outline"
              tone="neutral"
              title={t("sharing.detail.goneTitle")}
              message={t("sharing.detail.goneMessage")}
            />
          ) : (
            <QueryState query={query} skeleton={<Skeleton variant="cards" count={1} />} />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  const { name, phone, email } = property.agency;
  return (
    <Screen
      floatingHeader={<GalleryHeader title={property.address} scrollY={scrollY} />}
      actionBar={Boolean(phone || email) && <ContactActionBar property={property} />}
    >
      <ScrollContent
        contentStyle={styles.content}
        onRefresh={query.refresh}
        onScroll={({ nativeEvent }) => scrollY.setValue(nativeEvent.contentOffset.y)}
      >
        <PropertyGallery property={property} />
        <SummaryCard property={property} />
        <Notice
          tone="primary"
          icon="lock-closed-outline"
          message={t("sharing.detail.readOnly", { name })}
        />
        <ListingAgencySection agency={property.agency} />
        <DescriptionSection property={property} />
        <LocationSection property={property} />
        <ListingFactsSection property={property} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
