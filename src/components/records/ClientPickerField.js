import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  matchesClientSearch,
  useClients,
  useCompactClient,
  useCompactClients,
} from "../../api/clients";
import Avatar from "../common/Avatar";
import useField from "../forms/useField";
import NewClientSheet from "./NewClientSheet";
import RecordOptions from "./RecordOptions";
import RecordPickerField from "./RecordPickerField";
import { combineResults, useSearchText } from "./recordSearch";

function getRowProps({ name, phones, email }) {
  return { title: name, subtitle: phones[0] ?? email, left: <Avatar name={name} /> };
}

function ClientOptions({ newClientRole, selectedId, onSelect }) {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const { searchText, setSearchText, serverSearch } = useSearchText();
  const query = combineResults(useCompactClients(), useClients(...serverSearch), (client) =>
    matchesClientSearch(client, searchText),
  );
  return (
    <>
      <RecordOptions
        query={query}
        searchText={searchText}
        onChangeSearchText={setSearchText}
        searchPlaceholder={t("pickers.client.search")}
        emptyMessage={t("pickers.client.empty")}
        getRowProps={getRowProps}
        selectedId={selectedId}
        onSelect={onSelect}
        createLabel={t("pickers.client.create")}
        onCreate={() => setIsCreating(true)}
      />
      {isCreating && (
        <NewClientSheet
          searchText={searchText}
          role={newClientRole}
          onSelect={onSelect}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

/** Holds a client's id. A client that is created from the picker gets `newClientRole`. */
export default function ClientPickerField({ newClientRole, ...fieldProps }) {
  const field = useField(fieldProps);
  const client = useCompactClient(field.value);
  return (
    <RecordPickerField
      {...fieldProps}
      field={field}
      text={client?.name}
      renderOptions={(props) => <ClientOptions {...props} newClientRole={newClientRole} />}
    />
  );
}
