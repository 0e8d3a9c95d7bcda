export const STAGE_STYLES = {
  offer: { icon: "pricetag-outline", tone: "primary" },
  reserved: { icon: "bookmark-outline", tone: "attention" },
  contract: { icon: "document-text-outline", tone: "primary" },
  closed: { icon: "ribbon-outline", tone: "solid" },
  cancelled: { icon: "close-circle-outline", tone: "neutral" },
};
