import { useTranslation } from "react-i18next";

import ActionBar from "../../components/common/ActionBar";
import Button from "../../components/common/Button";
import useDocumentActions from "../../documents/useDocumentActions";

export default function DocumentBar({ render, name }) {
  const { t } = useTranslation();
  const { printDocument, isPrinting, shareDocument, isSharing } = useDocumentActions(render, name);
  return (
    <ActionBar>
      <Button
        variant="inverse"
        icon="print-outline"
        title={t("rentals.print")}
        isLoading={isPrinting}
        onPress={printDocument}
      />
      <Button
        icon="share-outline"
        title={t("rentals.sharePdf")}
        isLoading={isSharing}
        onPress={shareDocument}
      />
    </ActionBar>
  );
}
