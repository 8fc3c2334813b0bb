import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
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

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1, maxWidth: '100%' },
});
