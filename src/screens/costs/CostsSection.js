import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCosts } from "../../api/costs";
import RecordSection from "../../components/common/RecordSection";
import CurrencyTotals from "../../components/records/CurrencyTotals";
import CostRow from "./CostRow";
import CostSheet from "./CostSheet";

export default function CostsSection({ property }) {
  const { t } = useTranslation();
  const query = useCosts({ propertyId: property.id });
  const [sheetProps, setSheetProps] = useState(null);

  return (
    <>
      <RecordSection
        title={t("costs.title")}
        query={query}
        addLabel={t("costs.add")}
        emptyHint={t("costs.addHint")}
        onAdd={() => setSheetProps({})}
        renderRow={(cost) => (
          <CostRow key={cost.id} cost={cost} onPress={() => setSheetProps({ cost })} />
        )}
      >
        <CurrencyTotals label={t("costs.total")} totals={query.totals} />
      </RecordSection>
      {sheetProps && (
        <CostSheet {...sheetProps} property={property} onClose={() => setSheetProps(null)} />
      )}
    </>
  );
}
