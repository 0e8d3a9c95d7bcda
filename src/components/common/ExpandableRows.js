import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "./Button";
import QueryState from "./QueryState";
import RowGroup from "./RowGroup";

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 15;

/** The first rows of a list query, inside a scrolling screen, with a button that shows more. */
export default function ExpandableRows({ query, renderRow, emptyRow }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function showMoreRows() {
    setRowCount(rowCount + ROW_COUNT_STEP);
    if (rowCount + ROW_COUNT_STEP >= query.items.length) query.loadMore();
  }

  return (
    <>
      <QueryState compact query={query}>
        {(items) => (
          <RowGroup>
            {items.length > 0 ? items.slice(0, rowCount).map(renderRow) : emptyRow}
          </RowGroup>
        )}
      </QueryState>
      {(query.items.length > rowCount || query.isLoadingMore) && (
        <Button
          variant="text"
          title={t("common.showMore")}
          isLoading={query.isLoadingMore}
          onPress={showMoreRows}
        />
      )}
    </>
  );
}
