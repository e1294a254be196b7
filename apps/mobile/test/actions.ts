import BottomSheet from "@gorhom/bottom-sheet";
import {
  act,
  fireEvent,
  screen,
  userEvent,
  within,
} from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

type Name = string | RegExp;

// Long enough for a sheet to slide in or out, and for the next tap not to be a double tap.
const SETTLE_MS = 400;

const finger = userEvent.setup({
  advanceTimers(ms) {
    act(() => jest.advanceTimersByTime(ms));
  },
});

/** Lets time pass, and all that the app does in it. */
export async function pass(ms: number) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Jest lays nothing out, and a sheet does not move until it knows its size. */
function measureSheet() {
  const sheet = screen.UNSAFE_queryByType(BottomSheet.type);
  const layout = { x: 0, y: 0, width: 390, height: 400 };
  for (const view of sheet?.findAll(({ type }) => typeof type === "string") ??
    []) {
    view.props.onLayout?.({ nativeEvent: { layout } });
  }
  for (const view of sheet?.findAllByType("RCTScrollView") ?? []) {
    view.props.onContentSizeChange?.(layout.width, layout.height);
  }
}

/** Makes something happen to the app, such as `phone.goOnline`, and waits for it to settle. */
export async function happen(event: () => unknown) {
  await act(async () => {
    event();
  });
  await settle();
}

async function settle() {
  await pass(0);
  act(measureSheet);
  await pass(SETTLE_MS);
}

/** By its whole spoken name. `getByRole` alone also accepts any text inside a control. */
function control(role: string, name: Name) {
  return within(screen.getByLabelText(name)).getByRole(role);
}

export const button = (name: Name) => control("button", name);

async function press(role: string, name: Name) {
  await finger.press(control(role, name));
  await settle();
}

export const tap = (name: Name) => press("button", name);
export const choose = (name: Name) => press("radio", name);
export const toggle = (name: Name) => press("switch", name);

export async function hold(name: Name) {
  await finger.longPress(button(name));
  await settle();
}

/** Replaces a field's text all at once, as dictation or pasting does. */
export async function fill(label: Name, text: string) {
  await finger.paste(screen.getByLabelText(label), text);
  await pass(0);
}

/** Performs a gesture from start to end, by the test id that it was given. */
export async function gesture(
  testId: string,
  touch: { x?: number; translationX?: number },
) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({
    state,
    ...touch,
  }));
  await happen(() => fireGestureHandler(getByGestureTestId(testId), events));
}

function swipeBack() {
  const top = screen.UNSAFE_getAllByType("RNSScreen").at(-1);
  const event = top.props.preventNativeDismiss
    ? "nativeDismissCancelled"
    : "dismissed";
  fireEvent(top, event, { nativeEvent: { dismissCount: 1 } });
}

function pressBackButton() {
  DeviceEventEmitter.emit("hardwareBackPress");
}

export const goBack = () =>
  happen(Platform.OS === "ios" ? swipeBack : pressBackButton);
