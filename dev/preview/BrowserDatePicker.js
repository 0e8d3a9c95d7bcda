import { format, parse } from "date-fns";
import { Modal } from "react-native";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** The browser's date or time input, with the props of src/services/DatePicker.js. */
export default function BrowserDatePicker({
  visible,
  mode = "date",
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  if (!visible) return null;

  const initialValue = value ?? new Date();
  const formatInput = (date) => date && format(date, INPUT_FORMATS[mode]);

  function handleSubmit(event) {
    event.preventDefault();
    onConfirm(parse(event.target.elements.picker.value, INPUT_FORMATS[mode], initialValue));
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <div style={styles.backdrop}>
        <form onSubmit={handleSubmit} style={styles.form}>
          <input
            required
            name="picker"
            data-testid="date-picker"
            type={mode}
            defaultValue={formatInput(initialValue)}
            min={mode === "date" ? formatInput(minimumDate) : undefined}
            max={mode === "date" ? formatInput(maximumDate) : undefined}
            style={styles.control}
          />
          <button style={styles.control}>OK</button>
          <button type="button" onClick={onCancel} style={styles.control}>
            Cancel
          </button>
        </form>
      </div>
    </Modal>
  );
}

const styles = {
  backdrop: { flex: 1, display: "grid", placeItems: "center", background: "#00000080" },
  form: { display: "grid", gap: 8, padding: 16, borderRadius: 16, background: "white" },
  control: { minHeight: 44, font: "17px system-ui" },
};
