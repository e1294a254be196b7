import { render, renderHook, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import Svg, { Circle, Rect } from "react-native-svg";

import { PALETTES } from "../../../theme/palette";
import { CellDrawing, shapeOf } from "../CellDrawing";
import { useColumnWidth } from "../gridLayout";

const BLANK = { date: "2026-10-07", value: null, away: null, off: false };

function draw(cell, syncState = "synced") {
  render(
    <CellDrawing
      shape={shapeOf({ ...BLANK, ...cell }, "2026-10-08")}
      syncState={syncState}
      width={60}
    />,
  );
}

test.each([
  ["met", { value: "met" }, "met"],
  ["not met", { value: "notMet" }, "notMet"],
  ["a blank", {}, "outline"],
  ["today's blank", { date: "2026-10-08" }, "ink"],
  ["a day that is off", { off: true }, "disabled"],
  ["a mark on a day away", { value: "met", away: "absent" }, "sunken"],
])("%s is drawn in its own color", (_, cell, color) => {
  draw(cell);

  expect(screen.UNSAFE_getByType(Rect).props.stroke).toBe(
    PALETTES.light[color],
  );
});

test.each([
  ["synced", []],
  ["queued", [PALETTES.light.accentBright]],
  ["failed", [PALETTES.light.danger]],
])("a %s mark has the dots %j", (syncState, dots) => {
  draw({ value: "met" }, syncState);

  expect(
    screen.UNSAFE_queryAllByType(Circle).map((dot) => dot.props.fill),
  ).toEqual(dots);
});

test("a cell is 44 points high or more", () => {
  draw({});

  expect(screen.UNSAFE_getByType(Svg).props.height).toBeGreaterThanOrEqual(44);
});

test("a cell is 44 points wide or more on a 360-point phone", () => {
  Dimensions.set({
    window: { width: 360, height: 640, scale: 2, fontScale: 2 },
  });

  expect(renderHook(useColumnWidth).result.current).toBeGreaterThanOrEqual(44);
});
