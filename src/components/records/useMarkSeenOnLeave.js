import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";

import { useMarkMatchesSeen } from "../../api/matches";

/**
 * Marks the matches of a property, a client or the agency as seen when the user leaves the screen.
 * The route parameter `isNewRecord` prevents it: the form opened that screen, and the matches must
 * still reach Today.
 */
export default function useMarkSeenOnLeave({ propertyId, clientId }, displayedMatches) {
  const navigation = useNavigation();
  const markMatchesSeen = useMarkMatchesSeen();
  const isNewRecord = useRoute().params?.isNewRecord;
  const shouldMark = !isNewRecord && displayedMatches.some((match) => !match.seen);
  const newestCreatedAt = displayedMatches[0]?.createdAt;

  useEffect(() => {
    if (!shouldMark) return undefined;
    // After a failure the matches stay marked as new, which needs no message.
    const markSeen = () =>
      markMatchesSeen({ propertyId, clientId }, newestCreatedAt).catch(() => {});
    const removers = ["blur", "beforeRemove"].map((event) =>
      navigation.addListener(event, markSeen),
    );
    return () => removers.forEach((removeListener) => removeListener());
  }, [navigation, markMatchesSeen, shouldMark, propertyId, clientId, newestCreatedAt]);
}
