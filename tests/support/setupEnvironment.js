import "react-native-gesture-handler/jestSetup";

import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import WebSocket from "ws";

// React Native provides this global; Node 20 does not.
global.WebSocket = WebSocket;

// React's development build reads the clock and captures a stack for every element. The preset's
// clock is a mock that records each call, and Jest's stacks are 100 frames deep.
performance.now = () => Date.now();
Error.stackTraceLimit = 8;

configure({ asyncUtilTimeout: 45_000 });

// The query cache's garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// FlashList renders no rows until it has measured a viewport, and Jest has no layout engine.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 72 }),
  };
});
