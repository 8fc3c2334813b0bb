import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { readSettings, saveSettings } from '../../data/settings';
import { useBooks, useLive } from '../../data/useLive';
import type { Settings } from '../../domain/records/settings';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { LinkRow } from '../../ui/LinkRow';
import { Notice } from '../../ui/notices';
import { PickerSheet } from '../../ui/PickerSheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { space } from '../../ui/theme';
import { useAttempt } from '../../ui/useAction';

const reminderChoices = [null, 1, 2, 3, 4, 6, 8, 12];

function reminderLabel(hours: number | null): string {
  return hours === null ? t('phone.settings.off') : t('phone.settings.after', { count: hours });
}

/** Looks again on each return to the screen, and from the system's settings. */
function useRefused(): boolean {
  const { notifications } = useDevice().services;
  const focused = useIsFocused();
  const [refused, setRefused] = useState(false);
  useEffect(() => {
    function look(): void {
      notifications.permission().then(
        (permission) => setRefused(permission === 'refused'),
        () => setRefused(false),
      );
    }
    if (focused) look();
    const subscription = AppState.addEventListener('change', look);
    return () => subscription.remove();
  }, [notifications, focused]);
  return refused;
}

export function NotificationRows(): ReactNode {
  const books = useBooks();
  const { notifications } = useDevice().services;
  const settings = useLive(readSettings);
  const refused = useRefused();
  const attempt = useAttempt();
  const [picking, setPicking] = useState(false);
  if (!settings) return null;

  const { timerNotifications, reminderHours } = settings;
  const wanted = (notifications.hasStopwatch && timerNotifications) || reminderHours !== null;
  const save = (changes: Partial<Settings>): Promise<void> => attempt(() => saveSettings(books, changes));
  const openSettings = (): Promise<void> =>
    attempt(() => notifications.openSettings(), t('phone.settings.cannotOpen'));
  return (
    <>
      {notifications.hasStopwatch && (
        <SwitchRow
          icon="bell-outline"
          label={t('phone.settings.stopwatch')}
          hint={t('phone.settings.stopwatchHint')}
          value={timerNotifications}
          onChange={(on) => save({ timerNotifications: on })}
        />
      )}
      <LinkRow
        icon="alarm"
        title={t('phone.settings.reminder')}
        subtitle={reminderLabel(reminderHours)}
        onPress={() => setPicking(true)}
      />
      {refused && wanted && (
        <View style={styles.notice}>
          <Notice
            text={t('phone.settings.refused')}
            action={{ label: t('phone.settings.allow'), onPress: openSettings }}
          />
        </View>
      )}
      {picking && (
        <PickerSheet
          title={t('phone.settings.reminder')}
          options={reminderChoices.map((hours) => ({ value: hours, label: reminderLabel(hours) }))}
          value={reminderHours}
          onPick={(hours) => save({ reminderHours: hours })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: space.lg, paddingBottom: space.lg } });
