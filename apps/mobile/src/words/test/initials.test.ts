import { initialsOf } from "../initials";

test.each([
  ["Élodie Ñ.", "ÉÑ"],
  ["Kai", "K"],
  ["mary kate o.", "MO"],
  ["E\u0301lodie", "E\u0301"],
  ["Sam (B)", "SB"],
  ["李小龙", "李"],
  ["🦊", "🦊"],
])("the initials of %s are %s", (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
