import { expect, test } from "vitest";

import { commentThread } from "../chart/commentThread";

const morning = {
  authorId: "a",
  text: "Late bus.",
  updatedAt: "2026-10-07T09:00:00.000Z",
};
const noon = {
  authorId: "b",
  text: "Calm after lunch.",
  updatedAt: "2026-10-07T12:00:00.000Z",
};

test("the latest comment is the day's comment", () => {
  expect(commentThread([morning, noon]).current).toBe(noon);
});

test("a replaced comment can still be read", () => {
  expect(commentThread([morning, noon]).earlier).toEqual([morning]);
});

test("a replaced comment is not repeated when the day's comment contains it", () => {
  const extended = { ...noon, text: "Late bus. Calm after lunch." };

  expect(commentThread([morning, extended]).earlier).toEqual([]);
});

test("clearing a colleague's comment moves it to Earlier", () => {
  expect(commentThread([morning, { ...noon, text: "" }])).toEqual({
    current: null,
    earlier: [morning],
  });
});

test("a cleared comment is not listed as earlier", () => {
  expect(commentThread([{ ...morning, text: "" }, noon]).earlier).toEqual([]);
});

test("a tie is settled the same way in either order", () => {
  const rival = { ...morning, updatedAt: noon.updatedAt };

  expect(commentThread([rival, noon])).toEqual(commentThread([noon, rival]));
});
