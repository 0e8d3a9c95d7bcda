/** Each status has its own icon, so that colour is never the only signal. */
export const CHARGE_STATUS_STYLES = {
  paid: { icon: "checkmark", tone: "solid", color: "primary" },
  partial: { icon: "contrast", tone: "attention", color: "attentionText" },
  overdue: { icon: "alert", tone: "error", color: "error" },
  pending: { icon: "time-outline", tone: "neutral", color: "text" },
  void: { icon: "close", tone: "neutral", color: "secondaryText" },
};
