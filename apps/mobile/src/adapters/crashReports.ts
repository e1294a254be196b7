import * as Sentry from "@sentry/react-native";
import { Platform } from "react-native";

import type { CrashReports } from "../ports";

type Destination = Pick<
  Sentry.ReactNativeOptions,
  "dsn" | "release" | "transport"
>;

/** A stack begins with the error's message, where a line such as "at recess…" reads as a frame. */
function dropFramesFromMessage(event: Sentry.Event): Sentry.Event {
  for (const { value: message = "", stacktrace } of event.exception?.values ??
    []) {
    if (!stacktrace) continue;
    stacktrace.frames = stacktrace.frames?.filter(
      ({ filename }) => filename && !message.includes(filename),
    );
  }
  return event;
}

/** Any message or attached value can quote a name or a note, so this lists what may leave. */
function withoutUserText(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    breadcrumbs: event.breadcrumbs,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: {
      values: event.exception?.values?.map(
        ({ type, stacktrace, mechanism }) => ({
          type,
          stacktrace,
          mechanism,
        }),
      ),
    },
  };
}

/** Starts switched off. Without a DSN, Sentry sends nothing at all. */
export function createCrashReports(destination: Destination): CrashReports {
  let enabled = false;

  Sentry.init({
    ...destination,
    // Native reports bypass beforeSend and can hold a screen's title, which is a student's name.
    enableNative: false,
    // The defaults record console output and requests.
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      { name: "DropFramesFromMessage", processEvent: dropFramesFromMessage },
      Sentry.createReactNativeRewriteFrames(),
    ],
    sendClientReports: false,
    beforeBreadcrumb: (crumb) =>
      enabled && crumb.category === "navigation" ? crumb : null,
    beforeSend: (event) => (enabled ? withoutUserText(event) : null),
  });

  return {
    setEnabled(value) {
      enabled = value;
    },
    capture: (error) => Sentry.captureException(error),
    noteScreen: (routeName) =>
      Sentry.addBreadcrumb({ category: "navigation", message: routeName }),
  };
}
