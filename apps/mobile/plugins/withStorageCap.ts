import { type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

const KEY = "AsyncStorage_db_size_in_MB";

/** Android's AsyncStorage holds 6 MB by default, and a busy school year is about twice that. */
const withStorageCap: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter(
      (item) => item.type !== "property" || item.key !== KEY,
    );
    gradle.modResults = [
      ...others,
      { type: "property", key: KEY, value: "256" },
    ];
    return gradle;
  });

export default withStorageCap;
