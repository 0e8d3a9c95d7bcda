import { act, render, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import PullToRefresh from "./PullToRefresh";

const getControlProps = () => screen.UNSAFE_getByType(RefreshControl).props;

test("spins until the refresh settles", async () => {
  let resolveRefresh;
  render(<PullToRefresh onRefresh={() => new Promise((resolve) => (resolveRefresh = resolve))} />);

  act(() => void getControlProps().onRefresh());
  const wasRefreshing = getControlProps().refreshing;
  await act(async () => resolveRefresh());

  expect([wasRefreshing, getControlProps().refreshing]).toEqual([true, false]);
});
