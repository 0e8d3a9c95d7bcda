import Portal from "./Portal";
import SheetPanel from "./SheetPanel";

/**
 * `footer` stays visible below the scrolling `children`. With `scrollable={false}` the sheet
 * takes the full height, for a child that is itself a list.
 */
export default function BottomSheet({ visible = true, ...panelProps }) {
  if (!visible) return null;
  return (
    <Portal onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Portal>
  );
}
