import { DeviceEventEmitter, NativeModules } from "react-native";

import { watchConnection } from "../watchConnection";
import { moveAppThrough } from "./appState";

// NetInfo's own JavaScript runs here, over jest-expo's stand-in for its native half.
let network = { type: "wifi", isConnected: true };
NativeModules.RNCNetInfo.getCurrentState.mockImplementation(
  async () => network,
);

function switchNetwork(state) {
  network = state;
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);
}

async function watchFromWifi() {
  switchNetwork({ type: "wifi", isConnected: true });
  const reports: boolean[] = [];
  const stop = watchConnection((online) => reports.push(online));
  await jest.advanceTimersByTimeAsync(0);
  return { reports, stop };
}

beforeAll(() => {
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
});

test("the present state is reported first", async () => {
  const { reports } = await watchFromWifi();

  expect(reports).toEqual([true]);
});

test("losing the network is reported", async () => {
  const { reports } = await watchFromWifi();

  switchNetwork({ type: "none", isConnected: false });

  expect(reports).toEqual([true, false]);
});

test.each([
  { type: "cellular", isConnected: true },
  { type: "unknown", isConnected: null },
])(
  "a move from Wi-Fi to a network of type $type is no change",
  async (state) => {
    const { reports } = await watchFromWifi();

    switchNetwork(state);

    expect(reports).toEqual([true]);
  },
);

test("a change made in the background is reported on return", async () => {
  const { reports } = await watchFromWifi();
  moveAppThrough("background");
  network = { type: "none", isConnected: false };

  moveAppThrough("active");
  await jest.advanceTimersByTimeAsync(0);

  expect(reports).toEqual([true, false]);
});

test("nothing is reported after stopping", async () => {
  const { reports, stop } = await watchFromWifi();
  stop();

  switchNetwork({ type: "none", isConnected: false });

  expect(reports).toEqual([true]);
});

test("watching makes no request of its own", async () => {
  await watchFromWifi();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetch).not.toHaveBeenCalled();
});
