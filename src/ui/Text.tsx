import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { useTheme } from './theme';

const variants = {
  headline: 'displaySmall',
  screenTitle: 'headlineMedium',
  figure: 'headlineSmall',
  title: 'titleLarge',
  strong: 'titleMedium',
  label: 'titleSmall',
  body: 'bodyLarge',
  small: 'bodyMedium',
  caption: 'bodySmall',
} as const;

const toneColors = {
  plain: 'onSurface',
  quiet: 'onSurfaceVariant',
  primary: 'primary',
  warning: 'warning',
  error: 'error',
} as const;

export type Tone = keyof typeof toneColors;

export function useToneColor(tone: Tone): string {
  return useTheme().colors[toneColors[tone]];
}

interface Props extends TextProps {
  kind?: keyof typeof variants;
  tone?: Tone;
  align?: 'center' | 'right';
  children: ReactNode;
}

export function Text({ kind = 'body', tone = 'plain', align, style, ...rest }: Props): ReactNode {
  const color = useToneColor(tone);
  return (
    <PaperText variant={variants[kind]} style={[styles.text, { color, textAlign: align }, style]} {...rest} />
  );
}

const LONG_TITLE_LENGTH = 32;

/** A non-scrolling heading. Its font scale is capped, and a long title is smaller, so that content keeps its height. */
export function Title({ large, children }: { large?: boolean; children: string }): ReactNode {
  const regularKind = children.length > LONG_TITLE_LENGTH ? 'strong' : 'title';
  return (
    <Text kind={large ? 'screenTitle' : regularKind} role="heading" maxFontSizeMultiplier={1.3}>
      {children}
    </Text>
  );
}

const DIGIT_WIDTH_EM = 0.58;

/** Returns the approximate width in dp of a bold digit at font scale 1. */
export function useDigitWidth(kind: keyof typeof variants = 'body'): number {
  return useTheme().fonts[variants[kind]].fontSize * DIGIT_WIDTH_EM;
}

/**
 * Text whose font scale is capped so that its longest number never breaks across lines.
 * `inset` is the part of the window width, in dp, that is unavailable to the text.
 */
export function FittedText({ inset, ...text }: Props & { inset: number; children: string }): ReactNode {
  const { width } = useWindowDimensions();
  const digitWidth = useDigitWidth(text.kind);
  const numbers = text.children.split(/[ \n–-]/).filter((word) => /\d/.test(word));
  const maxNumberWidth = Math.max(1, ...numbers.map(({ length }) => length)) * digitWidth;
  return <Text maxFontSizeMultiplier={Math.max(1, (width - inset) / maxNumberWidth)} {...text} />;
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1, maxWidth: '100%' },
});
