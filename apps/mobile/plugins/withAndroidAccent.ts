import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from "expo/config-plugins";

const { Colors, Styles } = AndroidConfig;

/** Without an accent in the theme, Android's dialogs, pickers and text cursor are teal. */
const withAndroidAccent: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark },
) => {
  const withLight = withAndroidColors(config, (colors) => {
    colors.modResults = Colors.assignColorValue(colors.modResults, {
      name: "accent",
      value: light,
    });
    return colors;
  });
  const withBoth = withAndroidColorsNight(withLight, (colors) => {
    colors.modResults = Colors.assignColorValue(colors.modResults, {
      name: "accent",
      value: dark,
    });
    return colors;
  });
  return withAndroidStyles(withBoth, (styles) => {
    styles.modResults = Styles.assignStylesValue(styles.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: "@color/accent",
    });
    return styles;
  });
};

export default withAndroidAccent;
