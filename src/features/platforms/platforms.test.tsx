import { screen } from '@testing-library/react-native';
import { renderApp, tap, type } from '../../../test/support/renderApp';

test('a platform cannot be renamed to another platform’s name', async () => {
  const platforms = ['Fiverr', 'Upwork'].map((name) => ({
    id: name,
    name,
    defaultCommissionPct: '10',
    removed: false,
  }));
  await renderApp({ records: { platforms } });
  await tap('Settings', 'tab');
  await tap('Platforms');
  await tap('Fiverr');
  await type('Name', 'upwork');
  await tap('Save');

  expect(screen.getByText(/Another platform has this name/)).toBeOnTheScreen();
});
