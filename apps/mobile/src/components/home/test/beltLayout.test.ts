import { intoColumns, layOutBelt } from "../beltLayout";

const PHONE = { width: 390, height: 844, fontScale: 1 };

test("28 students need one swipe at most", () => {
  const { rows, tileWidth } = layOutBelt(28, PHONE);

  expect(Math.ceil(28 / rows) * tileWidth).toBeLessThan(2 * PHONE.width);
});

test("a small caseload takes one row", () => {
  expect(layOutBelt(4, PHONE).rows).toBe(1);
});

test("the largest text on a small phone still leaves room below the belt", () => {
  const { rows, tileHeight } = layOutBelt(40, {
    width: 360,
    height: 640,
    fontScale: 2,
  });

  expect(rows * tileHeight).toBeLessThan(640 / 2);
});

test("students fill each column before the next", () => {
  expect(intoColumns([..."ABCDE"], 2)).toEqual([["A", "B"], ["C", "D"], ["E"]]);
});
