import { useState } from "react";
import { useTranslation } from "react-i18next";

import ActionBar from "../../../components/common/ActionBar";
import Button from "../../../components/common/Button";
import SendSheetMenu from "../../sheets/SendSheetMenu";
import ChangeStatusButton from "./ChangeStatusButton";

export default function PropertyActionBar({ property }) {
  const { t } = useTranslation();
  const [isSending, setIsSending] = useState(false);

  return (
    <>
      <ActionBar>
        <ChangeStatusButton property={property} />
        <Button icon="share-outline" title={t("sheets.send")} onPress={() => setIsSending(true)} />
      </ActionBar>
      {isSending && <SendSheetMenu property={property} onClose={() => setIsSending(false)} />}
    </>
  );
}
