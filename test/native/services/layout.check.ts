// Paper renders different view trees on Android and iOS, and the browser preview shows neither.
import { screen } from '@testing-library/react-native';
import { aClient, aProject } from '../../support/records';
import { renderApp, tap, type } from '../../support/renderApp';
import { calculateLayout, findBox, WINDOW } from './yogaLayout';

async function openProjectPicker(projectCount: number) {
  const projects = Array.from({ length: projectCount }, (_, index) =>
    aProject({
      id: `project-${index}`,
      name: `A project whose name is long enough to wrap, number ${index}`,
    }),
  );
  await renderApp({ records: { clients: [aClient()], projects } });
  await tap('Start timer');
}

async function getModalLayout(role: 'dialog' | 'alertdialog') {
  const modal = findBox(await calculateLayout(screen.toJSON()), ({ props }) => props.role === role)!;
  const scrollView = findBox(modal, (box) => box.type === 'RCTScrollView')!;
  return { modal, scrollView, content: scrollView.children[0]! };
}

test('the list of a searchable sheet fills most of the window', async () => {
  await openProjectPicker(20);
  const { scrollView } = await getModalLayout('dialog');
  expect(scrollView.bottom - scrollView.top).toBeGreaterThan(WINDOW.height / 2);
});

test('a sheet whose content is taller than the window stays inside the window', async () => {
  await openProjectPicker(8);
  const { modal, content } = await getModalLayout('dialog');
  expect(content.bottom).toBeGreaterThan(WINDOW.height);
  expect(modal.top).toBeGreaterThanOrEqual(0);
  expect(modal.bottom).toBe(WINDOW.height);
});

test('a sheet with little content is only as tall as that content', async () => {
  await openProjectPicker(2);
  const { scrollView, content } = await getModalLayout('dialog');
  expect(scrollView.bottom).toBe(content.bottom);
});

test('a dialog shows its buttons without scrolling', async () => {
  await renderApp({ records: { clients: [aClient()] } });
  await tap('Clients', 'tab');
  await tap('Add client');
  await type('Name', 'Oak & Ash');
  await tap('Close');
  const { scrollView, content } = await getModalLayout('alertdialog');
  expect(scrollView.bottom).toBe(content.bottom);
});
