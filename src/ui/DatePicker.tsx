import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { dateAt, type PlainDate } from '../domain/time/calendar';
import { useDevice } from './Device';
import { Sheet } from './Sheet';
import { useTheme } from './theme';

/** The user's setting: 1 for Monday to 7 for Sunday. */
export const FirstWeekdayContext = createContext(1);

interface Props {
  label: string;
  date: PlainDate;
  onPick: (date: PlainDate) => void;
  onClose: () => void;
}

/** A calendar, open for as long as it is rendered. One tap on a day picks it. */
export function DatePicker({ label, date, onPick, onClose }: Props): ReactNode {
  const { tag } = useDevice().locale;
  const theme = useTheme();
  const firstWeekday = useContext(FirstWeekdayContext);
  // Month and day names follow the locale, while the buttons stay in the app's language.
  registerTranslation(tag, en);

  function finish({ date: picked }: { date: Date | undefined }): void {
    onClose();
    if (picked) onPick(dateAt(Date.UTC(picked.getFullYear(), picked.getMonth(), picked.getDate()), 'utc'));
  }

  return (
    <Sheet scrollsItself title={label} onClose={onClose}>
      <View style={styles.sixWeeks}>
        {/* The calendar fades its quiet text, which would leave too little contrast. */}
        <ThemeProvider
          theme={{ ...theme, colors: { ...theme.colors, onSurfaceVariant: theme.colors.onSurface } }}
        >
          <Calendar
            mode="single"
            locale={tag}
            date={new Date(`${date}T12:00:00`)}
            startWeekOnMonday={firstWeekday === 1}
            onChange={finish}
          />
        </ThemeProvider>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ sixWeeks: { height: 430, flexShrink: 1 } });
