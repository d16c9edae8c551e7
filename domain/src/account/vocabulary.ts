export const BELTS = ['white', 'blue', 'purple', 'brown', 'black'] as const;
export const VISIBILITIES = ['public', 'members', 'private'] as const;
export const LANGUAGES = ['en'] as const;
export const MAX_STRIPES = 4;

export type Belt = (typeof BELTS)[number];
export type Visibility = (typeof VISIBILITIES)[number];
export type Language = (typeof LANGUAGES)[number];
