import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Button, type Action } from './Button';
import { Meter } from './figures';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './layout';
import { FittedText, Text } from './Text';
import { CARD_INSET, radius, space, TOUCH_TARGET, useTheme } from './theme';

const looks = {
  warning: { icon: 'alert-outline', fill: 'warningContainer' },
  error: { icon: 'alert-circle-outline', fill: 'errorContainer' },
  primary: { icon: 'information-outline', fill: 'primaryContainer' },
} as const;

interface NoticeProps {
  text: string;
  tone?: keyof typeof looks;
  action?: Action;
}

export function Notice({ text, tone = 'warning', action }: NoticeProps): ReactNode {
  const backgroundColor = useTheme().colors[looks[tone].fill];
  const content = (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, action ? styles.tappable : { backgroundColor }]}
    >
      <Icon name={looks[tone].icon} tone={tone} size={18} />
      <Inline spread style={styles.words}>
        <FittedText inset={CARD_INSET + space.xl} kind="small" tone={tone}>
          {text}
        </FittedText>
        {action && (
          <Text kind="label" tone={tone} style={styles.link}>
            {action.label}
          </Text>
        )}
      </Inline>
    </View>
  );
  if (!action) return content;
  // On iOS the pressed highlight is drawn behind the content, so the content must be transparent.
  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={action.onPress}
      style={[styles.rounded, { backgroundColor }]}
    >
      {content}
    </TouchableRipple>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const backgroundColor = useTheme().colors.primaryContainer;
  return (
    <Stack style={styles.empty}>
      <View style={[styles.badge, { backgroundColor }]}>
        <Icon name={icon} tone="primary" size={28} />
      </View>
      <Text kind="title" align="center">
        {title}
      </Text>
      <Text kind="small" tone="quiet" align="center">
        {message}
      </Text>
      {action && <Button emphasis="medium" {...action} />}
    </Stack>
  );
}

/** For work that takes over a second. `done` runs from 0 to 1. */
export function Progress({ label, done }: { label: string; done: number }): ReactNode {
  return (
    <Stack
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(done * 100)}
    >
      <Text kind="small" tone="quiet">
        {label}
      </Text>
      <Meter part={done} whole={1} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  tappable: { minHeight: TOUCH_TARGET },
  rounded: { borderRadius: radius.control },
  words: { flex: 1 },
  link: { textDecorationLine: 'underline' },
  empty: { alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.sm },
  badge: { padding: space.lg, borderRadius: radius.round },
});
