import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePartnerships } from "../../api/sharing";
import FloatingButton from "../../components/common/FloatingButton";
import Screen from "../../components/common/Screen";
import SearchField from "../../components/common/SearchField";
import SegmentedControl from "../../components/common/SegmentedControl";
import { buildOptions } from "../../i18n/buildOptions";
import { useHasPermission } from "../../stores/session";
import InvitePartnerSheet from "./partners/InvitePartnerSheet";
import PartnerList from "./partners/PartnerList";
import ReceivedList from "./received/ReceivedList";

const TABS = ["properties", "partners"];

/** Params: `tab`, one of TABS. */
export default function SharingScreen({ route }) {
  const { t } = useTranslation();
  const isAdmin = useHasPermission("administration");
  const partnerships = usePartnerships();
  const [tab, setTab] = useState(route.params?.tab ?? "properties");
  const [searchText, setSearchText] = useState("");
  const [filters, setFilters] = useState({});
  const [isInviting, setIsInviting] = useState(false);
  const showsPartners = tab === "partners";
  const openInvitation = () => setIsInviting(true);

  function showProperties(newFilters) {
    setSearchText("");
    setFilters(newFilters);
    setTab("properties");
  }

  return (
    <Screen
      title={t("sharing.title")}
      headerContent={
        <>
          <SegmentedControl
            inverse
            label={t("sharing.title")}
            options={buildOptions(t, "sharing.tabs", TABS)}
            value={tab}
            onChange={setTab}
          />
          {!showsPartners && (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t("sharing.received.searchPlaceholder")}
            />
          )}
        </>
      }
      floatingButton={
        showsPartners &&
        isAdmin &&
        partnerships.items.length > 0 && (
          <FloatingButton label={t("sharing.invite.open")} onPress={openInvitation} />
        )
      }
    >
      {showsPartners ? (
        <PartnerList
          query={partnerships}
          onInvite={openInvitation}
          onShowProperties={({ id }) => showProperties({ agencyId: id })}
        />
      ) : (
        <ReceivedList
          searchText={searchText}
          filters={filters}
          onChangeFilters={setFilters}
          onClearFilters={() => showProperties({})}
          onShowPartners={() => setTab("partners")}
        />
      )}
      {isInviting && <InvitePartnerSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
