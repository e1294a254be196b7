import { changedChart, changedGoals } from "../chartChanges";

const TODAY = "2026-10-08";

const first = { id: "1", label: "Starts work", order: 0, archived: false };
const second = { id: "2", label: "Kind words", order: 1, archived: false };
const opened = {
  id: "chart",
  title: "Daily goals",
  target: 80,
  archived: false,
  goals: [first, second],
};

test("a new title keeps a target that a colleague set meanwhile", () => {
  const latest = { ...opened, target: 60 };

  const saved = changedChart(
    { ...opened, title: "Mornings" },
    { opened, latest },
  );

  expect(saved).toMatchObject({ title: "Mornings", target: 60 });
});

test("moving a goal keeps a label that a colleague gave it meanwhile", () => {
  const latest = {
    ...opened,
    goals: [{ ...first, label: "Starts promptly" }, second],
  };

  const saved = changedGoals(
    { ...opened, goals: [second, first] },
    { opened, latest },
    TODAY,
  );

  expect(saved).toMatchObject([
    { label: "Kind words", order: 0 },
    { label: "Starts promptly", order: 1 },
  ]);
});
