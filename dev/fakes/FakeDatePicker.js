import { View } from "react-native";

/** Tests choose a date with `fireEvent(screen.getByTestId("date-picker"), "confirm", date)`. */
export default function FakeDatePicker({ visible, onConfirm, onCancel }) {
  return visible ? <View testID="date-picker" onConfirm={onConfirm} onCancel={onCancel} /> : null;
}
