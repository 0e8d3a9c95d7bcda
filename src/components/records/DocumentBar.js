import { useTranslation } from "react-i18next";

import ActionBar from "../common/ActionBar";
import Button from "../common/Button";
import useDocumentActions from "./useDocumentActions";

/** Prints or shares the document of `render`, which useDocumentActions describes. */
export default function DocumentBar({ render, name, shareLabel }) {
  const { t } = useTranslation();
  const { printDocument, isPrinting, shareDocument, isSharing } = useDocumentActions(render, name);
  return (
    <ActionBar>
      <Button
        variant="inverse"
        icon="print-outline"
        title={t("common.print")}
        isLoading={isPrinting}
        onPress={printDocument}
      />
      <Button
        icon="share-outline"
        title={shareLabel ?? t("common.sharePdf")}
        isLoading={isSharing}
        onPress={shareDocument}
      />
    </ActionBar>
  );
}
