import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactNode } from 'react';
import { useToneColor, type Tone } from './Text';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  tone?: Tone;
  color?: string;
  size?: number;
}

/** Decoration only: whatever holds it carries the name. */
export function Icon({ name, tone = 'quiet', color, size = 24 }: Props): ReactNode {
  const toneColor = useToneColor(tone);
  return <MaterialDesignIcons name={name} size={size} color={color ?? toneColor} aria-hidden />;
}
