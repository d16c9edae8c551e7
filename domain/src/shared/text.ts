/** Trims, and turns each run of white space into one space. */
export const tidySpaces = (text: string): string => text.trim().replace(/\s+/g, ' ');

/** The form in which search compares text: blind to case, accents and spacing. */
export const foldText = (text: string): string =>
  tidySpaces(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Orders by code unit, which is the same on every device, unlike a locale's order. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
