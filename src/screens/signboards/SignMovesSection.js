import { useTranslation } from "react-i18next";

import { useSignMoves } from "../../api/signboards";
import ExpandableRows from "../../components/common/ExpandableRows";
import ListRow from "../../components/common/ListRow";
import Section from "../../components/common/Section";
import useFormatters from "../../i18n/useFormatters";
import { useOpenRecord } from "../../navigation/useOpenRecord";
import { joinParts } from "../../utils/text";
import { STATUS_STYLES } from "./statusStyles";

function SignMoveRow({ move }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const openRecord = useOpenRecord();
  const status = move.toAddress ? "placed" : move.to;

  return (
    <ListRow
      {...STATUS_STYLES[status]}
      title={t(`signboards.moves.${status}`, { address: move.toAddress })}
      subtitle={joinParts([
        move.fromAddress && t("signboards.moves.from", { address: move.fromAddress }),
        formatDateTime(move.at),
        move.memberName,
      ])}
      isPending={move.isPending}
      onPress={move.toAddress ? () => openRecord("property", move.to) : undefined}
    />
  );
}

export default function SignMovesSection({ signboardId }) {
  const { t } = useTranslation();
  const query = useSignMoves(signboardId);
  return (
    <Section title={t("signboards.moves.title")}>
      <ExpandableRows
        query={query}
        renderRow={(move) => <SignMoveRow key={move.id} move={move} />}
        emptyRow={
          <ListRow icon="time-outline" tone="neutral" title={t("signboards.moves.empty")} />
        }
      />
    </Section>
  );
}
