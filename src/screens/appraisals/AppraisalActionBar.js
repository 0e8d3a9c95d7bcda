import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useChangePropertyStatus, useUpdateProperty } from "../../api/properties";
import ActionBar from "../../components/common/ActionBar";
import Button from "../../components/common/Button";
import ActionSheet from "../../components/modals/ActionSheet";
import useAction from "../../components/modals/useAction";
import useDocumentActions from "../../components/records/useDocumentActions";
import usePropertyText from "../../components/records/usePropertyText";
import { renderAppraisalReport } from "../../documents/appraisalReport";

/** Makes the value the property's price, and then offers to put an unlisted property on the market. */
function PriceButton({ appraisal, property }) {
  const { t } = useTranslation();
  const { formatPrice } = usePropertyText();
  const updateProperty = useUpdateProperty();
  const changeStatus = useChangePropertyStatus();
  const newPrice = { price: appraisal.suggestedValue, currency: appraisal.currency };
  const isCurrent = property.price === newPrice.price && property.currency === newPrice.currency;

  const [applyPrice, isApplying] = useAction(() => updateProperty(property, newPrice), {
    confirmation: {
      title: t("appraisals.price.title", { price: formatPrice(newPrice) }),
      message: t("appraisals.price.message", { price: formatPrice(property) }),
    },
    successMessage: t("appraisals.price.success"),
  });
  const [listProperty, isListing] = useAction(() => changeStatus(property, "available"), {
    confirmation: {
      title: t("appraisals.listing.title", { price: formatPrice(property) }),
      message: t("appraisals.listing.message"),
    },
    successMessage: t("properties.status.changed"),
  });

  if (isCurrent && property.status === "appraisal") {
    return (
      <Button
        variant="inverse"
        title={t("appraisals.listing.action")}
        disabled={isListing}
        onPress={listProperty}
      />
    );
  }
  return (
    <Button
      variant="inverse"
      title={t(isCurrent ? "appraisals.price.current" : "appraisals.price.apply")}
      disabled={isCurrent || isApplying}
      onPress={applyPrice}
    />
  );
}

export default function AppraisalActionBar({ appraisal, property }) {
  const { t } = useTranslation();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const { printDocument, shareDocument } = useDocumentActions(
    ({ agency, apiUrl, ...text }) =>
      renderAppraisalReport({ appraisal, property, agency, apiUrl }, text),
    t("appraisals.report.fileName", { address: property.address }),
  );

  return (
    <>
      <ActionBar>
        <PriceButton appraisal={appraisal} property={property} />
        <Button
          icon="document-text-outline"
          title={t("appraisals.report.open")}
          onPress={() => setIsReportOpen(true)}
        />
      </ActionBar>
      <ActionSheet
        visible={isReportOpen}
        title={t("appraisals.report.title")}
        subtitle={t("appraisals.report.description")}
        actions={[
          { icon: "share-outline", label: t("appraisals.report.share"), onPress: shareDocument },
          { icon: "print-outline", label: t("appraisals.report.print"), onPress: printDocument },
        ]}
        onClose={() => setIsReportOpen(false)}
      />
    </>
  );
}
