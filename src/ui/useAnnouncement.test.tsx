import { AccessibilityInfo } from 'react-native';
import { aClient, anEntry, aProject } from '../../test/support/records';
import { renderApp, tap } from '../../test/support/renderApp';

test('a validation error is announced with the label of its field', async () => {
  await renderApp();
  await tap('Clients', 'tab');
  await tap('Add client');
  await tap('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Name: Fill this in to save.');
});

test('a snackbar is announced on iOS', async () => {
  await renderApp({ records: { clients: [aClient()], projects: [aProject()], entries: [anEntry()] } });
  await tap('Booking API');
  await tap('Delete entry');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Entry deleted');
});
