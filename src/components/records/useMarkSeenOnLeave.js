import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useMarkMatchesSeen } from "../../api/matches";

/** Marks the matches of a property, a client or the agency as seen when the user leaves the screen. */
export default function useMarkSeenOnLeave({ propertyId, clientId }, displayedMatches) {
  const navigation = useNavigation();
  const markMatchesSeen = useMarkMatchesSeen();
  const hasNewMatches = displayedMatches.some((match) => !match.seen);

  useEffect(() => {
    if (!hasNewMatches) return undefined;
    // After a failure the matches stay marked as new, which needs no message.
    const markSeen = () => markMatchesSeen({ propertyId, clientId }).catch(() => {});
    const removers = ["blur", "beforeRemove"].map((event) =>
      navigation.addListener(event, markSeen),
    );
    return () => removers.forEach((removeListener) => removeListener());
  }, [navigation, markMatchesSeen, hasNewMatches, propertyId, clientId]);
}
