import { useState } from "react";
import { useTranslation } from "react-i18next";

import Notice from "../../../components/common/Notice";
import OptionSheet from "../../../components/modals/OptionSheet";
import { findField } from "./columnMapping";

const PRICE_FIELDS = [
  "price",
  "alternatePrice",
  "salePrice",
  "alternateSalePrice",
  "rentPrice",
  "alternateRentPrice",
];
const LISTED_HEADER_COUNT = 6;

/** Says which parts of the file are left out. */
export default function FileNotices({ job, onShowColumns, onChangeSheet }) {
  const { t } = useTranslation();
  const [isChoosingSheet, setIsChoosingSheet] = useState(false);
  const { columns, columnMapping, sheetName, sheetNames } = job;
  const lacksPrice =
    job.resourceType === "properties" && !PRICE_FIELDS.some((field) => columnMapping[field]);
  const unusedHeaders = columns
    .filter(({ header, sample }) => sample && !findField(columnMapping, header))
    .map(({ header }) => header);
  const count = unusedHeaders.length;
  const headers = [
    ...unusedHeaders.slice(0, LISTED_HEADER_COUNT),
    ...(count > LISTED_HEADER_COUNT ? ["etc"] : []),
  ].join(", ");
  const columnsAction = { actionLabel: t("imports.review.assign"), onAction: onShowColumns };

  return (
    <>
      {sheetNames.length > 1 && (
        <Notice
          icon="albums-outline"
          message={t("imports.review.sheets", { name: sheetName })}
          actionLabel={t("imports.review.changeSheet")}
          onAction={() => setIsChoosingSheet(true)}
        />
      )}
      {lacksPrice && <Notice message={t("imports.review.noPrice")} {...columnsAction} />}
      {count > 0 && (
        <Notice
          tone="primary"
          icon="eye-off-outline"
          message={t("imports.review.unused", { count, headers })}
          {...columnsAction}
        />
      )}
      {isChoosingSheet && (
        <OptionSheet
          title={t("imports.review.sheet")}
          options={sheetNames.map((name) => ({ value: name, label: name }))}
          value={sheetName}
          onSelect={onChangeSheet}
          onClose={() => setIsChoosingSheet(false)}
        />
      )}
    </>
  );
}
