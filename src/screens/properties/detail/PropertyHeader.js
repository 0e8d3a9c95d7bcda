import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "../../../components/common/IconButton";
import ActionSheet from "../../../components/modals/ActionSheet";
import GalleryHeader from "./GalleryHeader";
import usePropertyMenuActions from "./usePropertyMenuActions";

export default function PropertyHeader({ property, scrollY }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menuActions = usePropertyMenuActions(property);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <GalleryHeader title={property.address} scrollY={scrollY}>
      <IconButton
        icon="create-outline"
        tone="overlay"
        label={t("common.edit")}
        onPress={() => navigation.push("PropertyForm", { propertyId: property.id })}
      />
      <IconButton
        icon="ellipsis-horizontal"
        tone="overlay"
        label={t("common.moreActions")}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        visible={isMenuOpen}
        title={property.address}
        actions={menuActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </GalleryHeader>
  );
}
