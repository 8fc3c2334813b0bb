import logger from '@nozbe/watermelondb/utils/common/logger';
import { render, screen, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import { locale } from '../../../phone/locale';
import { storage } from '../../../phone/storage';
import { openBooks } from '../../../src/data/store/openBooks';
import { wholeSecond } from '../../../src/domain/time/entries';
import { addRecords } from '../../support/books';
import { aClient, anEntry, aProject, HOUR } from '../../support/records';
import { settle, tap } from '../../support/renderApp';
import { native } from './nativeModules';
import { centre } from './notificationCentre';

logger.silence();

const NOTIFICATION_EVENT = 'app.notifee.notification-event';
const [TAP, BUTTON] = [1, 2];

const lastSnapshot = () => JSON.parse(native.WidgetBridge.setSnapshot.mock.lastCall[0]);

test('index.js runs the app on the real services, and a notification works with and without a screen', async () => {
  const stored = await openBooks({ storage, locale });
  const timer = anEntry({ startedAt: wholeSecond(Date.now() - HOUR), endedAt: null });
  await addRecords(stored, { clients: [aClient()], projects: [aProject()], entries: [timer] });
  const components = jest.spyOn(AppRegistry, 'registerComponent');
  const headlessTasks = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  jest.requireActual('../../../index');

  render(createElement(new Map(components.mock.calls).get('FreelancerTracker')()));
  await waitFor(() => expect(centre.scheduled.size).toBe(1));
  expect(lastSnapshot()).toMatchObject({ v: 1, activeProject: 'Booking API', startedAt: timer.startedAt });

  await tap('Clients', 'tab');
  await settle(() => DeviceEventEmitter.emit(NOTIFICATION_EVENT, { type: TAP, detail: {} }));
  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();

  screen.unmount();
  if (Platform.OS !== 'android') return;
  const [notification] = centre.shown.values();
  const [{ pressAction }] = notification.android.actions;
  const runHeadless = new Map(headlessTasks.mock.calls).get(NOTIFICATION_EVENT)();
  await runHeadless({ type: BUTTON, detail: { notification, pressAction } });

  expect(lastSnapshot().activeProject).toBeNull();
  expect(centre.shown.size + centre.scheduled.size).toBe(0);
  expect((await stored.get('entries', timer.id)).endedAt).toBeGreaterThanOrEqual(timer.startedAt + HOUR);
});
