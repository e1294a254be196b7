import * as Sentry from "@sentry/react-native";

import { createCrashReports } from "../crashReports";

const NAME = "Zephyrine Q.";
const TEXT = "threw a xylophone";
const ANY_OF_IT = /Zephyrine|xylophone/;

/** The real Sentry client, with a transport that keeps what it is given. */
function startReports(dsn = "https://key@sentry.invalid/1") {
  const envelopes = [];
  const reports = createCrashReports({
    dsn,
    transport: () => ({
      async send(envelope) {
        envelopes.push(envelope);
        return {};
      },
      flush: async () => true,
    }),
  });

  async function sent() {
    await jest.advanceTimersByTimeAsync(100);
    return {
      text: JSON.stringify(envelopes),
      events: envelopes.flatMap(([, items]) => items.map(([, event]) => event)),
    };
  }
  return { reports, sent };
}

function startEnabledReports() {
  const started = startReports();
  started.reports.setEnabled(true);
  return started;
}

// React Native's own handler, which Sentry calls after its own, would throw the error again.
beforeAll(() => ErrorUtils.setGlobalHandler(() => {}));
afterEach(() => Sentry.getIsolationScope().clearBreadcrumbs());

test.each([
  ["an error's message", new Error(`Could not save "${TEXT}" for ${NAME}`)],
  [
    "a message's line that looks like a frame",
    new Error(
      `Bad note:\n    at lunch ${NAME} (${TEXT} 12:30:15)\n${NAME}/${TEXT}`,
    ),
  ],
  [
    "an error's cause",
    new Error("Save failed", { cause: new Error(`${NAME} ${TEXT}`) }),
  ],
  [
    "a failed request's body",
    Object.assign(new Error("Network Error"), {
      config: { data: `${NAME} ${TEXT}` },
    }),
  ],
  ["a thrown string", `${NAME} ${TEXT}`],
  ["a thrown record", { name: NAME, message: TEXT, [NAME]: TEXT }],
])("no name or note text leaves in %s", async (_place, thrown) => {
  const { reports, sent } = startEnabledReports();

  reports.capture(thrown);

  const { events, text } = await sent();
  expect(events).toHaveLength(1);
  expect(text).not.toMatch(ANY_OF_IT);
});

test("no name or note text leaves in an uncaught error", async () => {
  const { sent } = startEnabledReports();

  ErrorUtils.getGlobalHandler()(new Error(`${NAME} ${TEXT}`), true);

  const { events, text } = await sent();
  expect(events).toMatchObject([{ level: "fatal" }]);
  expect(text).not.toMatch(ANY_OF_IT);
});

test("a report says what kind of error was raised where", async () => {
  const { reports, sent } = startEnabledReports();
  function saveNote() {
    return new RangeError(NAME);
  }

  reports.capture(saveNote());

  const { events } = await sent();
  const [{ type, stacktrace }] = events[0].exception.values;
  expect(type).toBe("RangeError");
  expect(stacktrace.frames.at(-1).function).toBe("saveNote");
});

test("a report's only breadcrumbs are the screens that led to it", async () => {
  const { reports, sent } = startEnabledReports();
  reports.noteScreen("Home");
  Sentry.addBreadcrumb({ category: "console", message: NAME });
  reports.noteScreen("QuickNote");

  reports.capture(new Error());

  const { events } = await sent();
  expect(events[0].breadcrumbs).toMatchObject([
    { message: "Home" },
    { message: "QuickNote" },
  ]);
});

test("nothing is sent before reports are switched on", async () => {
  const { reports, sent } = startReports();

  reports.capture(new Error());

  expect((await sent()).events).toEqual([]);
});

test("nothing is sent once reports are switched off again", async () => {
  const { reports, sent } = startEnabledReports();
  reports.setEnabled(false);

  reports.capture(new Error());

  expect((await sent()).events).toEqual([]);
});

test("a screen seen while reports were off stays out of a later report", async () => {
  const { reports, sent } = startReports();
  reports.noteScreen("Home");
  reports.setEnabled(true);

  reports.capture(new Error());

  const { events } = await sent();
  expect(events[0].breadcrumbs).toBeUndefined();
});

test("nothing is sent without a DSN", async () => {
  const { reports, sent } = startReports("");
  reports.setEnabled(true);

  reports.capture(new Error());

  expect((await sent()).events).toEqual([]);
});
