import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { Linking, Share } from "react-native";

import type { Ports } from "../ports";
import { confirm } from "./confirm";
import { createCrashReports } from "./crashReports";
import { DayPicker, TimePicker } from "./pickers";
import { reminders } from "./reminders";
import { storage } from "./storage";
import { tokenVault } from "./tokenVault";
import { watchConnection } from "./watchConnection";
import { watchForeground } from "./watchForeground";

export function createDevicePorts(): Ports {
  return {
    server: { baseURL: process.env.EXPO_PUBLIC_API_URL },
    storage,
    tokens: tokenVault,
    watchConnection,
    watchForeground,
    now: () => new Date(),
    newId: randomUUID,
    reminders,
    crashReports: createCrashReports({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      release: Constants.expoConfig?.version,
    }),
    DayPicker,
    TimePicker,
    confirm,
    lightHaptic: () => impactAsync(ImpactFeedbackStyle.Light),
    async shareText(message) {
      await Share.share({ message });
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
