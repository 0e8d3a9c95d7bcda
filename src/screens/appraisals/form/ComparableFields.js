import { useState } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import ListRow from "../../../components/common/ListRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import { BLANK_COMPARABLE, isBlankComparable, MAX_COMPARABLE_COUNT } from "./appraisalValues";
import ComparableCard from "./ComparableCard";
import { StockComparableSheet, SuggestedComparables } from "./StockComparables";

// From this count on, suggestions leave the top of the form; the stock picker still has them.
const SUFFICIENT_COMPARABLE_COUNT = 3;

export default function ComparableFields({ control, property }) {
  const { t } = useTranslation();
  const { fields, append, remove, update } = useFieldArray({ control, name: "comparables" });
  const [comparables, currency] = useWatch({ control, name: ["comparables", "currency"] });
  const [isPicking, setIsPicking] = useState(false);
  const canAdd = fields.length < MAX_COMPARABLE_COUNT;
  const stock = { property, currency, selectedComparables: comparables };

  function addFromStock({ address, m2, price, isClosingPrice }) {
    const comparable = { address, m2, price, isClosingPrice, isFromStock: true };
    const blankIndex = comparables.findIndex(isBlankComparable);
    if (blankIndex >= 0) update(blankIndex, comparable);
    else append(comparable, { shouldFocus: false });
  }

  function removeComparable(index) {
    if (fields.length > 1) remove(index);
    else update(index, BLANK_COMPARABLE);
  }

  return (
    <>
      {fields.length < SUFFICIENT_COMPARABLE_COUNT && (
        <SuggestedComparables {...stock} onSelect={addFromStock} />
      )}
      <Section title={t("appraisals.comparables")} count={fields.length}>
        {fields.map(({ id }, index) => (
          <ComparableCard
            key={id}
            control={control}
            index={index}
            currency={currency}
            onRemove={() => removeComparable(index)}
          />
        ))}
        {canAdd && (
          <RowGroup>
            <ListRow
              icon="add"
              title={t("appraisals.addComparable")}
              onPress={() => append(BLANK_COMPARABLE)}
            />
            <ListRow
              icon="search-outline"
              title={t("appraisals.pickFromStock")}
              onPress={() => setIsPicking(true)}
            />
          </RowGroup>
        )}
      </Section>
      {isPicking && (
        <StockComparableSheet
          {...stock}
          onSelect={addFromStock}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
