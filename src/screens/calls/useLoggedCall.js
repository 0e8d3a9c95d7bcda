import { useEffect, useState } from "react";
import { AppState } from "react-native";

import usePhoneLinks from "../../components/records/usePhoneLinks";
import CallSheet from "./CallSheet";

/**
 * Returns `[startCall, sheet]`. `startCall(phone, {clientId, propertyId, onLogged})` dials, and
 * `sheet` offers the prefilled call form when the user comes back to the app.
 */
export default function useLoggedCall() {
  const { dialPhone } = usePhoneLinks();
  const [call, setCall] = useState(null);
  const isDialing = call?.hasReturned === false;

  useEffect(() => {
    if (!isDialing) return undefined;
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") setCall((current) => current && { ...current, hasReturned: true });
    });
    return () => subscription.remove();
  }, [isDialing]);

  async function startCall(phone, { onLogged, ...references }) {
    const defaults = {
      ...references,
      phone: references.clientId ? null : phone,
      direction: "out",
      at: new Date().toISOString(),
    };
    setCall({ defaults, onLogged, hasReturned: false });
    if (!(await dialPhone(phone))) setCall(null);
  }

  const sheet = call?.hasReturned && (
    <CallSheet defaults={call.defaults} onLogged={call.onLogged} onClose={() => setCall(null)} />
  );
  return [startCall, sheet];
}
