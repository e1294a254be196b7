// A letter or digit with its accents. Hermes has no Intl.Segmenter.
const FIRST_LETTER = /[\p{L}\p{N}]\p{M}*/u;

/** The first letters of the first and last words: "ÉÑ" for "Élodie Ñ.", "K" for "Kai". */
export function initialsOf(name: string): string {
  const [first, ...others] = name
    .split(/\s+/)
    .flatMap((word) => word.match(FIRST_LETTER) ?? []);
  if (first === undefined) return [...name].slice(0, 1).join("");
  return [first, ...others.slice(-1)].join("").toUpperCase();
}
