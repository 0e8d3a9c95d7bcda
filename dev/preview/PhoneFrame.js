import { useRef } from "react";

import logins from "../logins.json";

const FAULT_PRESETS = {
  Normal: {},
  "Delay of 4 s": { delayMs: 4000 },
  Offline: { offline: true },
  "Refusal (403)": { refusalStatus: 403 },
  "Server error (500)": { refusalStatus: 500 },
};

export default function PhoneFrame() {
  const frameRef = useRef(null);

  return (
    <div style={styles.page}>
      <iframe ref={frameRef} title="Ochava" src={window.location.href} style={styles.phone} />
      <aside>
        <fieldset style={styles.group}>
          <legend>Fake API</legend>
          {Object.entries(FAULT_PRESETS).map(([label, faults]) => (
            <label key={label}>
              <input
                type="radio"
                name="faults"
                defaultChecked={label === "Normal"}
                onChange={() => frameRef.current.contentWindow.preview.setFaults(faults)}
              />
              {label}
            </label>
          ))}
        </fieldset>
        <fieldset style={styles.group}>
          <legend>Demo logins</legend>
          {Object.entries(logins).map(([name, value]) => (
            <span key={name}>
              {name}: <code>{value}</code>
            </span>
          ))}
        </fieldset>
      </aside>
    </div>
  );
}

const styles = {
  page: {
    display: "flex",
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 32,
    background: "#D9DFDE",
    font: "14px system-ui",
  },
  phone: { width: 390, height: "min(844px, 96vh)", border: 0, borderRadius: 28 },
  group: {
    display: "grid",
    gap: 8,
    marginBottom: 16,
    border: "1px solid #8A8A8A",
    borderRadius: 8,
  },
};
