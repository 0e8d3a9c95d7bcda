import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSignboards } from "../../api/signboards";
import RecordSection from "../../components/common/RecordSection";
import PlaceSignboardSheet from "./PlaceSignboardSheet";
import SignboardRow from "./SignboardRow";

export default function SignboardsSection({ property }) {
  const { t } = useTranslation();
  const query = useSignboards({ propertyId: property.id });
  const [isPlacing, setIsPlacing] = useState(false);

  return (
    <>
      <RecordSection
        title={t("signboards.entry.title")}
        query={query}
        addLabel={t("signboards.place")}
        onAdd={() => setIsPlacing(true)}
        renderRow={(signboard) => <SignboardRow key={signboard.id} signboard={signboard} />}
      />
      {isPlacing && <PlaceSignboardSheet property={property} onClose={() => setIsPlacing(false)} />}
    </>
  );
}
