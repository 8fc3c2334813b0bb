import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { renderApp, settle, tap, type } from '../../test/support/renderApp';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners = new Set<BackListener>();

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});

/** Like Android, calls the listeners in reverse order of registration until one returns true. */
function pressAndroidBack() {
  const event = { type: 'hardwareBackPress', timeStamp: 0 } as const;
  return settle(() => [...backListeners].reverse().some((listener) => listener(event)));
}

async function openClientSheet() {
  await renderApp();
  await tap('Projects', 'tab');
  await tap('Add client');
  await screen.findByLabelText('Name');
}

async function openDiscardDialog() {
  await openClientSheet();
  await type('Name', 'Harbor');
  await tap('Close');
  await screen.findByText('Discard your changes?');
}

test('a sheet hides the screen behind it from screen readers', async () => {
  await openClientSheet();
  expect(screen.queryByRole('tab', { name: 'Today' })).toBeNull();
});

test('closing a sheet exposes the screen to screen readers again', async () => {
  await openClientSheet();
  await tap('Close');
  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('a dialog hides the sheet behind it from screen readers', async () => {
  await openDiscardDialog();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('the Android back button closes a sheet without navigating', async () => {
  await openClientSheet();
  await pressAndroidBack();
  expect(screen.getByRole('tab', { name: 'Projects', selected: true })).toBeOnTheScreen();
});

test('the Android back button closes only the topmost modal', async () => {
  await openDiscardDialog();
  await pressAndroidBack();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbor');
});
