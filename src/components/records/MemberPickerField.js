import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembers } from "../../api/members";
import { useSession } from "../../stores/session";
import { matchesSearchQuery } from "../../utils/matchesSearchQuery";
import Avatar from "../common/Avatar";
import useField from "../forms/useField";
import RecordOptions from "./RecordOptions";
import RecordPickerField from "./RecordPickerField";

function MemberOptions({ query, selectedId, onSelect }) {
  const { t } = useTranslation();
  const { member: ownMember } = useSession();
  const [searchText, setSearchText] = useState("");
  const items = query.items.filter(
    ({ active, name, email }) => active && matchesSearchQuery([name, email], searchText),
  );
  return (
    <RecordOptions
      query={{ ...query, items }}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      searchPlaceholder={t("pickers.member.search")}
      getRowProps={({ id, name, email }) => ({
        title: name,
        subtitle: email,
        left: <Avatar name={name} isOwn={id === ownMember?.id} />,
      })}
      selectedId={selectedId}
      onSelect={onSelect}
    />
  );
}

/** Holds the id of an active member. */
export default function MemberPickerField(fieldProps) {
  const field = useField(fieldProps);
  const query = useMembers();
  return (
    <RecordPickerField
      {...fieldProps}
      field={field}
      text={query.items.find(({ id }) => id === field.value)?.name}
      renderOptions={(props) => <MemberOptions {...props} query={query} />}
    />
  );
}
