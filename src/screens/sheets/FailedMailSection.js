import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDismissMailMessage, useRetryMailMessage } from "../../api/mailMessages";
import ListRow from "../../components/common/ListRow";
import RowGroup from "../../components/common/RowGroup";
import Section from "../../components/common/Section";
import ActionSheet from "../../components/modals/ActionSheet";
import useAction from "../../components/modals/useAction";
import useFormatters from "../../i18n/useFormatters";
import { joinParts } from "../../utils/text";

/** The member's messages that the server gave up on. */
export default function FailedMailSection({ today: { failedMail } }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [selectedMessage, setSelectedMessage] = useState(null);
  const [retryMessage] = useAction(useRetryMailMessage(), {
    successMessage: t("sheets.mail.queued"),
  });
  const [dismissMessage] = useAction(useDismissMailMessage());
  if (failedMail.length === 0) return null;

  return (
    <Section title={t("sheets.failed.title")}>
      <RowGroup>
        {failedMail.map((message) => (
          <ListRow
            key={message.id}
            hasChevron
            icon="mail-unread-outline"
            tone="error"
            title={t("sheets.failed.row", { recipient: message.recipient })}
            subtitle={joinParts([message.subject, formatDateTime(message.createdAt)])}
            onPress={() => setSelectedMessage(message)}
          />
        ))}
      </RowGroup>
      {selectedMessage && (
        <ActionSheet
          title={selectedMessage.recipient}
          subtitle={t("sheets.failed.explanation")}
          onClose={() => setSelectedMessage(null)}
          actions={[
            {
              icon: "refresh-outline",
              label: t("common.retry"),
              onPress: () => retryMessage(selectedMessage),
            },
            {
              icon: "close-circle-outline",
              label: t("sheets.failed.dismiss"),
              isDestructive: true,
              onPress: () => dismissMessage(selectedMessage),
            },
          ]}
        />
      )}
    </Section>
  );
}
