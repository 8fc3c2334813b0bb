import { Linking, Platform } from 'react-native';
import { AlarmType } from 'react-native-notify-kit';
import { notifications } from '../../../phone/notifications';
import { centre, notificationCentre } from './notificationCentre';

const onAndroid = Platform.OS === 'android';
const HOUR = 3_600_000;
const now = Date.now();
const message = { entryId: 'a', title: 'Booking API', body: 'Timer running' };
const stopwatch = { ...message, kind: 'stopwatch', at: now - HOUR } as const;
const reminder = { ...message, kind: 'reminder', at: now + HOUR } as const;

const shown = () => [...centre.shown.values()];
const scheduled = () => [...centre.scheduled.values()];

test('only Android has a stopwatch: it stays, counts up, and has a Stop that opens nothing', async () => {
  expect(notifications.hasStopwatch).toBe(onAndroid);
  if (!onAndroid) return;
  await notifications.replaceAll([stopwatch, { ...stopwatch, entryId: 'b' }]);

  expect(shown().map(({ data }) => data.entryId)).toEqual(['a', 'b']);
  const [{ android }] = shown();
  expect(android).toMatchObject({
    ongoing: true,
    autoCancel: false,
    showChronometer: true,
    timestamp: stopwatch.at,
  });
  expect(android.actions).toEqual([{ title: 'Stop', pressAction: { id: 'stop' } }]);
});

test('a name stays text', async () => {
  await notifications.replaceAll([{ ...reminder, title: 'Oak & <b>Ash' }]);
  expect(scheduled()[0].title).toBe(onAndroid ? 'Oak &amp; &lt;b&gt;Ash' : 'Oak & <b>Ash');
});

test('a reminder needs no exact alarm, moves with its time, and is withdrawn when that is past', async () => {
  await notifications.replaceAll([reminder]);
  await notifications.replaceAll([{ ...reminder, at: now + 2 * HOUR }]);
  const alarmManager = { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE };
  expect(scheduled()).toMatchObject([{ trigger: { timestamp: now + 2 * HOUR, alarmManager } }]);

  await notifications.replaceAll([{ ...reminder, at: now - HOUR }]);
  expect([...shown(), ...scheduled()]).toEqual([]);
});

test('an alert stays while its timer runs, and everything goes when it stops', async () => {
  await notifications.replaceAll([reminder]);
  await notifications.alert(message);
  await notifications.replaceAll([reminder]);
  expect(shown()).toHaveLength(1);

  await notifications.replaceAll([]);
  expect([...shown(), ...scheduled()]).toEqual([]);
});

test('a quick start and stop leaves nothing behind', async () => {
  await Promise.all([notifications.replaceAll([stopwatch, reminder]), notifications.replaceAll([])]);
  expect([...shown(), ...scheduled()]).toEqual([]);
});

test('a call that never settles does not hold up later ones', async () => {
  jest.useFakeTimers();
  jest.spyOn(notificationCentre, 'getDisplayedNotifications').mockReturnValueOnce(new Promise(() => {}));
  const outcomes = Promise.allSettled([notifications.replaceAll([]), notifications.replaceAll([reminder])]);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcomes).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
  expect(scheduled()).toHaveLength(1);
});

test.each([
  [-1, 'notAsked'],
  [0, 'refused'],
])('with status %i, permission is %s and nothing is posted', async (status, permission) => {
  centre.status = status;
  await notifications.replaceAll([stopwatch, reminder]);
  expect(await notifications.permission()).toBe(permission);
  expect([...shown(), ...scheduled()]).toEqual([]);
});

test('the system is asked for permission, and its settings can be opened', async () => {
  centre.status = -1;
  await notifications.askPermission();
  expect(await notifications.permission()).toBe('granted');
  await notifications.openSettings();
  expect(onAndroid ? notificationCentre.openNotificationSettings : Linking.openSettings).toHaveBeenCalled();
});
