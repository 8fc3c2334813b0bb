import { screen } from '@testing-library/react-native';
import { aClient, aProject } from '../../../test/support/records';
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

test('e-mail and phone open the phone’s own apps, and a client with projects is not deleted', async () => {
  const client = aClient({ email: 'a+b@harbor.example', phone: '+44 (0)117 496-0123' });
  const { services } = await renderApp({ records: { clients: [client], projects: [aProject()] } });
  await tap('Clients', 'tab');
  await tap('Harbor Labs');
  await tap('E-mail');
  await tap('Phone');
  expect(jest.mocked(services.links.open).mock.calls).toEqual([
    ['mailto:a%2Bb@harbor.example'],
    ['tel:+441174960123'],
  ]);

  await tap('More actions');
  await tap('Delete client');
  expect(screen.getByText('This client still has projects')).toBeOnTheScreen();
});
