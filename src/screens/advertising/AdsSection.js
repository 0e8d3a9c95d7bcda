import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAds } from "../../api/ads";
import RecordSection from "../../components/common/RecordSection";
import CurrencyTotals from "../../components/records/CurrencyTotals";
import AdRow from "./AdRow";
import AdSheet from "./AdSheet";

export default function AdsSection({ property }) {
  const { t } = useTranslation();
  const query = useAds({ propertyId: property.id });
  const [sheetProps, setSheetProps] = useState(null);

  return (
    <>
      <RecordSection
        title={t("ads.entry.title")}
        query={query}
        addLabel={t("ads.add")}
        emptyHint={t("ads.addHint")}
        onAdd={() => setSheetProps({})}
        renderRow={(ad) => <AdRow key={ad.id} ad={ad} onPress={() => setSheetProps({ ad })} />}
      >
        <CurrencyTotals label={t("ads.total")} totals={query.totals} />
      </RecordSection>
      {sheetProps && (
        <AdSheet {...sheetProps} property={property} onClose={() => setSheetProps(null)} />
      )}
    </>
  );
}
