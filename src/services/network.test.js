import NetInfo from "@react-native-community/netinfo";

import { network } from "./network";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])("maps the state %j to %s", (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((handleState) => handleState(state));

  network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
