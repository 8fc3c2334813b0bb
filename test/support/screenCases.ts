import { expect, test, type AppInBrowser } from './journey';
import { makeLongName } from './longContent';
import { getNavigator } from './navigation';

export interface ScreenCase {
  route: string;
  params?: object;
  /** The content of a CSV file to choose before `taps`. */
  csv?: string;
  /** Accessible names of the buttons, tabs or radio buttons to tap after the route opens. */
  taps?: (string | RegExp)[];
  /** Text that is rendered only after the screen's data has loaded. */
  expectedText: string | RegExp;
  /** Set if `taps` edit a form, which then asks for confirmation before it closes. */
  hasUnsavedChanges?: boolean;
}

const longProject = { projectId: 'long' };
const january = { first: '2027-01-01', last: '2027-01-31' };

const csvWithWarnings = [
  'Client,Project,Date,Hours,Rate',
  `${makeLongName('Museum')},${makeLongName('Catalogue')},03/04/2026,2.5,1234567.89`,
  `${makeLongName('Council')},${makeLongName('Signage')},05/04/2026,1.25,`,
  ',,06/04/2026,1,',
  'Harbor Labs,Booking API,not a date,1,',
].join('\n');

export const emptyDatabaseCases: ScreenCase[] = [
  { route: 'Today', expectedText: 'No time logged today' },
  { route: 'Week', expectedText: 'No time logged on this day.' },
  { route: 'Projects', expectedText: 'No projects yet' },
  { route: 'Projects', taps: ['Add client', 'Save'], expectedText: 'Fill this in to save.' },
  { route: 'Clients', expectedText: 'No clients yet' },
  { route: 'Insights', expectedText: 'No payments in this period.' },
  { route: 'Invoices', expectedText: 'No invoices yet' },
  { route: 'Platforms', expectedText: 'No platforms yet' },
  { route: 'ProjectForm', taps: ['Save'], expectedText: 'Choose one to save.' },
  { route: 'Backup', expectedText: 'Never' },
];

/** Every form with a Save button. These cases need the records of `seedLongContent`. */
export const formCases: ScreenCase[] = [
  { route: 'EntryForm', params: longProject, expectedText: /^Signage/ },
  { route: 'ClientForm', params: { clientId: 'long' }, taps: ['More options'], expectedText: 'Tax name' },
  { route: 'ProjectForm', params: longProject, taps: ['More options'], expectedText: /^Markets/ },
  { route: 'RevisionForm', params: longProject, expectedText: 'Extra charge' },
  { route: 'PaymentForm', params: longProject, taps: ['More options'], expectedText: 'You receive' },
  { route: 'BusinessProfile', expectedText: 'Business name' },
  { route: 'Numbering', expectedText: 'Next number' },
  { route: 'Goal', expectedText: 'Monday' },
  { route: 'Platforms', taps: ['Add platform'], expectedText: 'Save' },
  { route: 'RateForm', params: { base: 'USD', quote: 'LKR', date: '2027-01-07' }, expectedText: 'LKR' },
];

/** Cases for the records of `seedLongContent`, grouped so that the groups can run in parallel. */
export const longContentCases: Record<string, ScreenCase[]> = {
  form: formCases,
  time: [
    { route: 'Today', expectedText: /^Signage/ },
    { route: 'Today', taps: ['Start timer'], expectedText: /^Council/ },
    { route: 'Today', taps: [/^Stop Signage/], expectedText: 'Set the real end' },
    { route: 'Week', expectedText: /^Signage/ },
    { route: 'Week', taps: ['Go to a day'], expectedText: 'January 2027' },
    { route: 'EntryForm', params: longProject, taps: [/^Start time,/], expectedText: 'OK' },
    { route: 'EntryForm', params: { entryId: 'running' }, expectedText: /^Signage/ },
  ],
  client: [
    { route: 'Clients', expectedText: /^Council/ },
    { route: 'Client', params: { clientId: 'long' }, expectedText: /^Signage/ },
    { route: 'ClientForm', taps: [/^Currency,/], expectedText: /EUR/ },
  ],
  project: [
    { route: 'Projects', expectedText: 'Robot character' },
    { route: 'Projects', taps: ['Client', /^Council/], expectedText: /^Signage/ },
    { route: 'Project', params: longProject, expectedText: 'Billed' },
    { route: 'Project', params: { projectId: 'social' }, expectedText: 'Billed' },
    { route: 'Project', params: longProject, taps: ['Time'], expectedText: /Surveys/ },
    { route: 'Project', params: longProject, taps: ['Tasks'], expectedText: /^Surveys/ },
    { route: 'Project', params: longProject, taps: ['Revisions'], expectedText: /^New maps/ },
    { route: 'Project', params: longProject, taps: ['More actions'], expectedText: 'Delete project' },
    {
      route: 'Project',
      params: longProject,
      taps: ['More actions', 'Delete project'],
      expectedText: /^This deletes/,
    },
    {
      route: 'Project',
      params: longProject,
      taps: ['Tasks', 'Edit or reorder', /^Drawings/, 'Delete task'],
      expectedText: 'Undo',
    },
  ],
  invoice: [
    { route: 'Invoices', expectedText: 'Harbor Labs' },
    { route: 'Invoice', params: { invoiceId: 'long' }, expectedText: /^Surveys/ },
    { route: 'InvoiceBuilder', params: longProject, taps: ['More options'], expectedText: 'Total' },
    {
      route: 'InvoiceBuilder',
      params: { projectId: 'film' },
      taps: ['Percent', /line$/i, /discount$/i],
      expectedText: 'Total',
      hasUnsavedChanges: true,
    },
    { route: 'InvoiceBuilder', params: longProject, taps: ['Preview'], expectedText: /^Company/ },
    {
      route: 'PaymentForm',
      params: longProject,
      taps: ['Refund'],
      expectedText: 'Save',
      hasUnsavedChanges: true,
    },
  ],
  insights: [
    { route: 'Insights', expectedText: 'Net income' },
    { route: 'Insights', taps: ['Year', /^Previous/], expectedText: 'Hinoki Tea' },
    { route: 'Insights', taps: ['Custom'], expectedText: 'Net income' },
    {
      route: 'GroupPayments',
      params: { range: january, grouping: 'client', groupKey: 'long', title: 'Council' },
      expectedText: /^Signage/,
    },
  ],
  csv: [
    { route: 'Export', expectedText: 'Total time' },
    { route: 'Export', taps: ['Invoices'], expectedText: /IDR/ },
    { route: 'Import', expectedText: 'Choose file' },
    { route: 'Import', csv: csvWithWarnings, taps: [/^Columns,/], expectedText: 'Hours' },
    { route: 'Import', csv: csvWithWarnings, taps: [/^Day first/], expectedText: 'Skipped rows' },
    {
      route: 'Import',
      csv: csvWithWarnings,
      taps: [/^Day first/, /^Import \d+ entries/],
      expectedText: /were imported/,
    },
  ],
  settings: [
    { route: 'Settings', expectedText: 'Long timer reminder' },
    { route: 'Platforms', expectedText: /^Markets/ },
    { route: 'ExchangeRates', expectedText: 'Rupiah' },
    { route: 'Backup', taps: [/^Daily copy/], expectedText: 'Replace all data' },
    { route: 'Backup', taps: ['Delete all data'], expectedText: 'Clients' },
  ],
};

/** Opens each of `screenCases` in its own test step, and calls `callback` once its `expectedText` is visible. */
export async function forEachScreen(
  app: AppInBrowser,
  screenCases: ScreenCase[],
  callback: () => Promise<void>,
) {
  const { page } = app;
  const navigator = await getNavigator(page);
  for (const { route, params, csv, taps = [], expectedText, hasUnsavedChanges } of screenCases) {
    await test.step([route, ...taps].join(' > '), async () => {
      await navigator.openRoute(route, params);
      if (csv) await app.upload('Choose file', `${makeLongName('Export')}.csv`, csv);
      for (const name of taps) {
        const getByRole = (role: 'button' | 'tab' | 'radio') => page.getByRole(role, { name, exact: true });
        await getByRole('button').or(getByRole('tab')).or(getByRole('radio')).last().click();
      }
      await expect(app.text(expectedText).first()).toBeVisible();
      await callback();
      // A dialog is rendered outside the navigator, so the next route would not close it.
      if (await page.getByRole('alertdialog').isVisible()) await app.tap('Cancel');
      if (hasUnsavedChanges) {
        await app.tap('Close');
        await app.tap('Discard');
        await page.getByRole('tablist').waitFor();
      }
    });
  }
}
