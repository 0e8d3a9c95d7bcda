export const STATUS_STYLES = {
  warehouse: { icon: "cube-outline", tone: "neutral" },
  placed: { icon: "flag-outline", tone: "primary" },
  damaged: { icon: "construct-outline", tone: "attention" },
  lost: { icon: "help-circle-outline", tone: "error" },
};
