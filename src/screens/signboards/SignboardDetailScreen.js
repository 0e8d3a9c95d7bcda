import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDeleteSignboard, useSignboard } from "../../api/signboards";
import Card from "../../components/common/Card";
import ListRow from "../../components/common/ListRow";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import DeleteRecordButton from "../../components/records/DeleteRecordButton";
import useFormatters from "../../i18n/useFormatters";
import { goBackIfFocused } from "../../navigation/goBackIfFocused";
import { useOpenRecord } from "../../navigation/useOpenRecord";
import { spacing } from "../../styles/theme";
import SignboardActions from "./SignboardActions";
import SignboardSheet from "./SignboardSheet";
import SignMovesSection from "./SignMovesSection";
import { STATUS_STYLES } from "./statusStyles";

function LocationRow({ signboard: { status, propertyId, propertyAddress, placedAt, isPending } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openRecord = useOpenRecord();
  return (
    <ListRow
      {...STATUS_STYLES[status]}
      title={propertyAddress ?? t(`signboards.statuses.${status}`)}
      subtitle={t(`signboards.descriptions.${status}`, { date: placedAt && formatDate(placedAt) })}
      isPending={isPending}
      hasChevron={Boolean(propertyId)}
      onPress={propertyId ? () => openRecord("property", propertyId) : undefined}
    />
  );
}

export default function SignboardDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useSignboard(route.params.signboardId);
  const deleteSignboard = useDeleteSignboard();
  const [isEditing, setIsEditing] = useState(false);
  const editAction = {
    icon: "create-outline",
    label: t("common.edit"),
    onPress: () => setIsEditing(true),
  };

  return (
    <Screen
      title={t("signboards.detailTitle", { code: query.data?.code ?? "" })}
      subtitle={query.data?.size}
      headerActions={query.data && [editAction]}
    >
      <ScrollContent overlap onRefresh={query.refresh}>
        <QueryState query={query}>
          {(signboard) => (
            <>
              <Card padded={false}>
                <LocationRow signboard={signboard} />
                <View style={styles.actions}>
                  <SignboardActions signboard={signboard} />
                </View>
              </Card>
              <SignMovesSection signboardId={signboard.id} />
              <DeleteRecordButton
                textPrefix="signboards.delete"
                onDelete={() => deleteSignboard(signboard)}
                onSuccess={() => goBackIfFocused(navigation)}
              />
              {isEditing && (
                <SignboardSheet signboard={signboard} onClose={() => setIsEditing(false)} />
              )}
            </>
          )}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
