import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  tabTitle: 'font-title text-[22px] leading-[32px]',
  title: 'font-title text-[18px] leading-[26px]',
  figure: 'font-strong text-[36px] leading-[44px]',
  large: 'font-strong text-[24px] leading-[32px]',
  strong: 'font-strong text-[16px] leading-[24px]',
  body: 'font-regular text-[16px] leading-[26px]',
  label: 'font-strong text-[14px] leading-[20px]',
  secondary: 'font-regular text-[14px] leading-[22px]',
  caption: 'font-regular text-[12px] leading-[16px]',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  brand: 'text-brand',
  onbrand: 'text-onbrand',
  page: 'text-page',
  danger: 'text-danger',
  warning: 'text-warning',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

const TABULAR = { fontVariant: ['tabular-nums' as const] };

/** How far the phone's text size may enlarge the text below. */
export const GrowthContext = createContext<number | undefined>(undefined);

/** For a bar or an overlay, which cannot scroll and would crowd out the content at 200%. */
export const GrowsLess = ({ children }: { children: ReactNode }) => (
  <GrowthContext value={1.3}>{children}</GrowthContext>
);

export function Text({ variant = 'body', tone, className = '', ...props }: Props) {
  const inherited = use(GrowthContext);
  const growth = props.maxFontSizeMultiplier ?? inherited;
  const quiet = variant === 'secondary' || variant === 'caption';
  const colour = TONES[tone ?? (quiet ? 'muted' : 'ink')];
  // Inter's tabular set also widens hyphens and full stops, so it is kept for figures.
  const style = variant === 'figure' || variant === 'large' ? TABULAR : undefined;
  return (
    <NativeText
      style={style}
      className={`${VARIANTS[variant]} ${colour} ${className}`}
      {...props}
      // A browser has no such limit. The attribute lets its tests apply one.
      {...(growth && { maxFontSizeMultiplier: growth, dataSet: { growth } })}
    />
  );
}
