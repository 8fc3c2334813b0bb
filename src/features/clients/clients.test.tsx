import { screen } from '@testing-library/react-native';
import { renderApp, tap, type } from '../../../test/support/renderApp';

async function openNewClient() {
  const app = await renderApp();
  await tap('Clients', 'tab');
  await tap('Add client');
  return app;
}

test('a client needs only a name', async () => {
  const { books } = await openNewClient();
  await tap('Save');
  expect(screen.getByText('Fill this in to save.')).toBeOnTheScreen();

  await type('Name', '  Harbor Labs ');
  await tap('Save');

  expect(await books.list('clients')).toMatchObject([{ name: 'Harbor Labs', defaultCurrency: 'USD' }]);
  expect(await screen.findByText('Harbor Labs')).toBeOnTheScreen();
});

test('leaving an edited form asks first, and keeps the text', async () => {
  await openNewClient();
  await type('Name', 'Harbor');
  await tap('Close');
  await tap('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbor');
});
