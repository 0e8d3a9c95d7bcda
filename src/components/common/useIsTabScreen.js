import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";

export default function useIsTabScreen() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}
