import { execFileSync } from "node:child_process";
import path from "node:path";

import { PALETTES } from "../src/theme/palette";

/** The native projects' settings, as Expo's config plugins would write them. */
function nativeConfig(settings: Record<string, string>) {
  const json = execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "config",
      "--type",
      "introspect",
      "--json",
    ],
    {
      cwd: path.join(__dirname, ".."),
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_DOTENV: "1",
        ...settings,
      },
      encoding: "utf8",
      stdio: "pipe",
    },
  );
  const { ios, android } = JSON.parse(json)._internal.modResults;
  const { manifest } = android.manifest;
  return { ios, android, manifest, application: manifest.application[0].$ };
}

test.each(["", "http://school.example", "school.example", "https://"])(
  'a release build fails on the server address "%s"',
  (address) => {
    expect(() => nativeConfig({ EXPO_PUBLIC_API_URL: address })).toThrow(
      "EXPO_PUBLIC_API_URL must be the server's https:// address",
    );
  },
);

describe("a release build", () => {
  const { ios, android, manifest, application } = nativeConfig({
    EXPO_PUBLIC_API_URL: "https://school.example",
  });

  test("allows no cleartext on iOS", () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test("allows no cleartext on Android", () => {
    expect(application["android:usesCleartextTraffic"]).toBe("false");
  });

  test("stays out of Android's backups", () => {
    expect(application["android:allowBackup"]).toBe("false");
  });

  test("has room for 256 MB of records on Android", () => {
    expect(android.gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "256",
    });
  });

  test("declares only the Android permissions that it uses", () => {
    const declared = manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"]);

    expect(declared).toEqual([
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
    ]);
  });

  test("has no iOS entitlements", () => {
    expect(ios.entitlements).toEqual({});
  });

  test("does not ask for Face ID", () => {
    expect(ios.infoPlist).not.toHaveProperty("NSFaceIDUsageDescription");
  });

  test.each([
    ["colors", "splashscreen_background", PALETTES.light.canvas],
    ["colorsNight", "splashscreen_background", PALETTES.dark.canvas],
    ["colors", "accent", PALETTES.light.accent],
    ["colorsNight", "accent", PALETTES.dark.accent],
  ])("follows the palette in %s for %s", (file, name, color) => {
    expect(android[file].resources.color).toContainEqual({
      $: { name },
      _: color,
    });
  });
});

describe("a development build", () => {
  const { ios, manifest, application } = nativeConfig({
    APP_VARIANT: "development",
    EXPO_PUBLIC_API_URL: "http://192.0.2.1:3000",
  });

  test("is a different app from the release", () => {
    expect(manifest.$.package).toBe("app.jotwren.dev");
  });

  test("allows http on the local network on iOS", () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test("allows http on Android", () => {
    expect(application["android:usesCleartextTraffic"]).toBe("true");
  });
});
