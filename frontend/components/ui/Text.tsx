import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  hero: 'text-[60px] leading-[64px] font-bold tracking-tighter',
  title: 'text-[32px] leading-[36px] font-bold uppercase tracking-tighter',
  figure: 'text-[28px] leading-[32px] font-bold tracking-tighter',
  heading: 'text-[20px] leading-[26px] font-bold tracking-tight',
  row: 'text-[16px] leading-[22px] font-bold',
  body: 'text-[14px] leading-[20px]',
  strong: 'text-[14px] leading-[20px] font-bold',
  caption: 'text-[12px] leading-[17px]',
  button: 'text-[13px] leading-[18px] font-bold uppercase tracking-[1.5px]',
  label: 'text-[11px] leading-[16px] uppercase tracking-[1.5px]',
  overline: 'text-[11px] leading-[16px] uppercase tracking-[3px]',
  tab: 'text-[11px] leading-[14px] uppercase tracking-tight',
};

const TONES = {
  text: 'text-text',
  muted: 'text-muted',
  accent: 'text-accent',
  second: 'text-second',
  warm: 'text-warm',
  page: 'text-page',
};

export type TextVariant = keyof typeof VARIANTS;
export type TextTone = keyof typeof TONES;

const USUAL_TONES: Partial<Record<TextVariant, TextTone>> = {
  caption: 'muted',
  label: 'muted',
  overline: 'accent',
};
// Type that is large already would only clip if it followed the largest system sizes.
const MAX_SCALES: Partial<Record<TextVariant, number>> = { hero: 1.2, title: 1.2, figure: 1.4, tab: 1 };

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone, heading, className = '', ...rest }: Props) {
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${TONES[tone ?? USUAL_TONES[variant] ?? 'text']} ${className}`}
      maxFontSizeMultiplier={MAX_SCALES[variant]}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
    />
  );
}
