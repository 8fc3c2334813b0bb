import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import { booksFor } from '../../src/app/booksFor';
import type { Books } from '../../src/data/store/books';
import type { Services } from '../../src/services/services';
import { addRecords, type Records } from './books';
import { testServices } from './services';

type Name = string | RegExp;

configure({ asyncUtilTimeout: 15_000 });

/** Lets the reads and writes that an event started finish. */
export const settle = (event: () => unknown = () => {}) =>
  act(async () => {
    await event();
    await new Promise((resolve) => setImmediate(resolve));
  });

/** The whole app on real SQLite, open on Today. */
export async function renderApp(
  start: {
    records?: Records;
    prepare?: (books: Books) => Promise<unknown>;
    services?: Partial<Services>;
  } = {},
) {
  const services = testServices(start.services);
  const books = await booksFor(services);
  await addRecords(books, start.records ?? {});
  await start.prepare?.(books);
  render(<App services={services} />);
  await settle();
  await settle();
  return { books, services };
}

/** Sheets and dialogs are drawn last, so the last match is the one in front. */
export async function tap(name: Name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1)!;
  await settle(() => void fireEvent.press(control));
}

export async function type(label: Name, text: string) {
  const field = (await screen.findAllByLabelText(label)).at(-1)!;
  await settle(() => fireEvent.changeText(field, text));
}

export async function openProject(name = 'Booking API') {
  await tap('Projects', 'tab');
  await tap(name);
}

/** Checks figures that are read out as a label and then an amount. */
export async function expectFigures(figures: Record<string, string>) {
  for (const [label, amount] of Object.entries(figures)) {
    expect((await screen.findAllByLabelText(`${label} ${amount}`))[0]).toBeOnTheScreen();
  }
}
