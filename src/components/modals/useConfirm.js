import { useCallback, useContext, useEffect, useId } from "react";

import ConfirmDialog from "./ConfirmDialog";
import { OverlayContext } from "./OverlayContext";
import OverlayLayer from "./OverlayLayer";

/** Returns `confirm({title, message, confirmLabel, cancelLabel, isDestructive})`, a Promise of a boolean. */
export default function useConfirm() {
  const id = useId();
  const { setLayer, removeLayer } = useContext(OverlayContext);
  useEffect(() => () => removeLayer(id), [id, removeLayer]);

  return useCallback(
    (dialogProps) =>
      new Promise((resolve) => {
        function closeDialog(isConfirmed) {
          removeLayer(id);
          resolve(isConfirmed);
        }
        setLayer(
          id,
          <OverlayLayer onClose={() => closeDialog(false)}>
            <ConfirmDialog
              {...dialogProps}
              onConfirm={() => closeDialog(true)}
              onCancel={() => closeDialog(false)}
            />
          </OverlayLayer>,
        );
      }),
    [id, setLayer, removeLayer],
  );
}
