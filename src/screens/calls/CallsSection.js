import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCalls } from "../../api/calls";
import RecordSection from "../../components/common/RecordSection";
import CallRow from "./CallRow";
import CallSheet from "./CallSheet";

/** The calls of a client or a property. */
export default function CallsSection({ clientId, propertyId }) {
  const { t } = useTranslation();
  const scope = { clientId, propertyId };
  const query = useCalls(scope);
  const [isLogging, setIsLogging] = useState(false);

  return (
    <>
      <RecordSection
        title={t("calls.title")}
        query={query}
        renderRow={(call) => <CallRow key={call.id} showsDate call={call} scope={scope} />}
        addLabel={t("calls.newTitle")}
        emptyHint={t("calls.emptyTitle")}
        onAdd={() => setIsLogging(true)}
      />
      {isLogging && <CallSheet defaults={scope} onClose={() => setIsLogging(false)} />}
    </>
  );
}
