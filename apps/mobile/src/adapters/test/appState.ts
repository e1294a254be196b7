import { AppState, type AppStateStatus } from "react-native";

export function moveAppThrough(...states: AppStateStatus[]) {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  for (const state of states) {
    for (const [, listener] of subscriptions) listener(state);
  }
}
