import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import useAction from "../../components/modals/useAction";
import { useServices } from "../../services/ServicesContext";
import { useSession } from "../../stores/session";
import { toggleItem } from "../../utils/records";

/** The member's favourite reports, kept on the device. */
export default function useFavoriteReports() {
  const { storage } = useServices();
  const storageKey = `favoriteReports:${useSession().member?.id}`;
  const [favoriteIds, setFavoriteIds] = useState([]);

  useFocusEffect(
    useCallback(() => {
      storage.getItem(storageKey).then((json) => setFavoriteIds(JSON.parse(json) ?? []));
    }, [storage, storageKey]),
  );

  const [toggleFavorite] = useAction(async (reportId) => {
    const nextIds = toggleItem(favoriteIds, reportId);
    await storage.setItem(storageKey, JSON.stringify(nextIds));
    setFavoriteIds(nextIds);
  });

  return { favoriteIds, toggleFavorite };
}
