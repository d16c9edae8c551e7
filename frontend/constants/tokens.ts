/** Every colour of the app. Tailwind's classes and the charts both read them from here. */
export const colors = {
  page: '#0e0e0e',
  card: '#161616',
  raised: '#1a1a1a',
  track: '#2a2a2a',
  text: '#f5f5f5',
  muted: '#adaaaa',
  accent: '#cafd00',
  second: '#81ecff',
  warm: '#ff734a',
} as const;

export type Tone = keyof typeof colors;

export const beltColors = {
  white: '#f5f5f5',
  blue: '#3b82f6',
  purple: '#a366f5',
  brown: '#a5683a',
  black: '#3d3d3d',
} as const;

/** On wide screens, content sits in a centred column of this width. */
export const COLUMN_WIDTH = 640;
