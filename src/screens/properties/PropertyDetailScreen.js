import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet } from "react-native";

import { usePropertyWithFallback } from "../../api/properties";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import Skeleton from "../../components/common/Skeleton";
import PartialRecordNotice from "../../components/records/PartialRecordNotice";
import AgendaSection from "../agenda/AgendaSection";
import LeasesSection from "../rentals/leases/LeasesSection";
import CompactPropertyDetail from "./detail/CompactPropertyDetail";
import MatchingClientsSection from "./detail/MatchingClientsSection";
import PropertyActionBar from "./detail/PropertyActionBar";
import PropertyGallery from "./detail/PropertyGallery";
import PropertyHeader from "./detail/PropertyHeader";
import PropertyQuickActions from "./detail/PropertyQuickActions";
import PropertyTabs from "./detail/PropertyTabs";
import { NegotiationSections } from "./detail/SalesSections";
import SummaryCard from "./detail/SummaryCard";

export default function PropertyDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = usePropertyWithFallback(route.params.propertyId);
  const [scrollY] = useState(() => new Animated.Value(0));
  const [selectedTab, setSelectedTab] = useState("details");
  const property = query.data;

  if (query.compactRecord) {
    return <CompactPropertyDetail property={query.compactRecord} onRetry={query.refresh} />;
  }
  if (!property) {
    return (
      <Screen title={t("properties.detail.title")}>
        <QueryState query={query} skeleton={<Skeleton variant="cards" count={1} />} padded />
      </Screen>
    );
  }

  return (
    <Screen
      floatingHeader={<PropertyHeader property={property} scrollY={scrollY} />}
      actionBar={<PropertyActionBar property={property} />}
    >
      <ScrollContent
        contentStyle={styles.content}
        onRefresh={query.refresh}
        onScroll={({ nativeEvent }) => scrollY.setValue(nativeEvent.contentOffset.y)}
      >
        <PropertyGallery property={property} />
        <SummaryCard property={property} />
        <PropertyQuickActions property={property} onSelectTab={setSelectedTab} />
        {query.isListSnapshot && <PartialRecordNotice onRetry={query.refresh} />}
        <NegotiationSections property={property} />
        <LeasesSection property={property} />
        <MatchingClientsSection property={property} />
        <AgendaSection propertyId={property.id} />
        <PropertyTabs property={property} value={selectedTab} onChange={setSelectedTab} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
