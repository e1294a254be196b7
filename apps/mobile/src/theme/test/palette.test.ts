import { PALETTES } from "../palette";

const TEXT_ON = {
  canvas: ["ink", "muted", "accent", "danger"],
  surface: [
    "ink",
    "muted",
    "accent",
    "danger",
    "met",
    "win",
    "growth",
    "observation",
    "concern",
  ],
  sunken: ["ink", "muted"],
  primary: ["onPrimary", "accentOnPrimary"],
  accentSoft: ["ink", "accent"],
  dangerSoft: ["ink", "danger"],
  met: ["onMet"],
  ...Object.fromEntries(
    ["met", "notMet", "win", "growth", "observation", "concern"].map((name) => [
      `${name}Soft`,
      [name],
    ]),
  ),
  ...Object.fromEntries(
    [1, 2, 3, 4, 5, 6, 7].map((number) => [`avatar${number}`, ["ink"]]),
  ),
};

// As WCAG 2 defines it.
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => Number.parseInt(pair, 16) / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each(Object.entries(PALETTES))(
  "%s text has a contrast of 4.5 or more",
  (_, palette) => {
    const tooFaint = Object.entries(TEXT_ON).flatMap(([ground, texts]) =>
      texts
        .filter((text) => contrast(palette[text], palette[ground]) < 4.5)
        .map((text) => `${text} on ${ground}`),
    );

    expect(tooFaint).toEqual([]);
  },
);
