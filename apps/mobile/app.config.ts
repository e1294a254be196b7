import type { ExpoConfig } from "expo/config";
import { z } from "zod";

// The development build is an app of its own, so that it can never be shipped as the real one.
const isDevelopment = process.env.APP_VARIANT === "development";
const bundleId = isDevelopment ? "app.jotwren.dev" : "app.jotwren";

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
const httpsUrlSchema = z
  .string()
  .regex(/^https:\/\//i)
  .pipe(z.url());
if (!isDevelopment && !httpsUrlSchema.safeParse(apiUrl).success) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the server's https:// address, but it is "${apiUrl}". For a development build, set APP_VARIANT=development.`,
  );
}

// From src/theme/palette.ts, which Expo cannot import here: it compiles this file alone.
const AMBER = "#F59E0B";
const ACCENT = { light: "#A84A08", dark: "#FBBF24" };
const CANVAS = { light: "#F5F5F4", dark: "#0F0D0C" };

export default {
  name: isDevelopment ? "Jotwren Dev" : "Jotwren",
  slug: "jotwren",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: bundleId,
    buildNumber: "1",
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopment,
      },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: bundleId,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: AMBER,
    },
  },
  plugins: [
    // The first plugin has the last word on a native file.
    "./plugins/withoutUnusedPermissions.ts",
    "./plugins/withStorageCap.ts",
    ["./plugins/withAndroidAccent.ts", ACCENT],
    [
      "expo-build-properties",
      { android: { usesCleartextTraffic: isDevelopment } },
    ],
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: AMBER },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        // The size of the mark on LaunchScreen, which follows it.
        imageWidth: 120,
        backgroundColor: CANVAS.light,
        dark: {
          image: "./assets/splash.png",
          backgroundColor: CANVAS.dark,
        },
      },
    ],
  ],
} satisfies ExpoConfig;
