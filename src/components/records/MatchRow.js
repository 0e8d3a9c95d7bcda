import { memo } from "react";
import { useTranslation } from "react-i18next";

import { useOpenRecord } from "../../navigation/useOpenRecord";
import Avatar from "../common/Avatar";
import Badge from "../common/Badge";
import ListRow from "../common/ListRow";
import MatchMenu from "./MatchMenu";
import PropertyRow from "./PropertyRow";
import useInterestText from "./useInterestText";

/** `subject` is the side of the match that the row shows: "client", "property" or "both". */
function MatchRow({ match, subject }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { formatMainCriteria } = useInterestText();
  const { client, interest, property, seen } = match;
  const menu = <MatchMenu key={match.id} match={match} />;

  if (subject !== "client") {
    return (
      <PropertyRow
        property={property}
        note={subject === "both" && t("properties.matches.forClient", { name: client.name })}
        right={!seen && <Badge tone="attention" label={t("properties.matches.newProperty")} />}
        action={menu}
      />
    );
  }

  return (
    <ListRow
      left={<Avatar name={client.name} />}
      title={client.name}
      titleAccessory={!seen && <Badge tone="attention" label={t("properties.matches.newClient")} />}
      titleAction={menu}
      subtitle={formatMainCriteria(interest)}
      onPress={() => openRecord("client", client.id)}
    />
  );
}

export default memo(MatchRow);
