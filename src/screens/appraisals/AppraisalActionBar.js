import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useUpdateProperty } from "../../api/properties";
import ActionBar from "../../components/common/ActionBar";
import Button from "../../components/common/Button";
import ActionSheet from "../../components/modals/ActionSheet";
import useAction from "../../components/modals/useAction";
import usePropertyText from "../../components/records/usePropertyText";
import { renderAppraisalReport } from "../../documents/appraisalReport";
import useFormatters from "../../i18n/useFormatters";
import { useServices } from "../../services/ServicesContext";
import { useAgency } from "../../stores/session";

export default function AppraisalActionBar({ appraisal, property }) {
  const { t } = useTranslation();
  const { apiUrl, printing } = useServices();
  const agency = useAgency();
  const formatters = useFormatters();
  const { formatPrice } = usePropertyText();
  const updateProperty = useUpdateProperty();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const newPrice = { price: appraisal.suggestedValue, currency: appraisal.currency };
  const isCurrent = property.price === newPrice.price && property.currency === newPrice.currency;

  const [applyPrice, isApplying] = useAction(() => updateProperty(property, newPrice), {
    confirmation: {
      title: t("appraisals.price.title", { price: formatPrice(newPrice) }),
      message: t("appraisals.price.message", { price: formatPrice(property) }),
    },
    successMessage: t("appraisals.price.success"),
  });
  const renderReport = () =>
    renderAppraisalReport({ appraisal, property, agency, apiUrl }, { t, ...formatters });
  const [printReport] = useAction(() => printing.printHtml(renderReport()));
  const name = t("appraisals.report.fileName", { address: property.address });
  const [shareReport] = useAction(() => printing.sharePdf({ html: renderReport(), name }));

  return (
    <>
      <ActionBar>
        <Button
          variant="inverse"
          title={t(isCurrent ? "appraisals.price.current" : "appraisals.price.apply")}
          disabled={isCurrent || isApplying}
          onPress={applyPrice}
        />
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
          { icon: "share-outline", label: t("appraisals.report.share"), onPress: shareReport },
          { icon: "print-outline", label: t("appraisals.report.print"), onPress: printReport },
        ]}
        onClose={() => setIsReportOpen(false)}
      />
    </>
  );
}
