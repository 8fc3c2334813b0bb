import type { Client } from '../../src/domain/records/client';
import type { Platform } from '../../src/domain/records/platform';
import type { Project } from '../../src/domain/records/project';

// Every name here is made up. The IBAN is a widely printed example.
export const business = {
  name: 'Juniper Studio',
  address: 'Lindenweg 12\n10115 Berlin\nGermany',
  taxId: 'DE123456789',
  email: 'hello@juniper.example',
  iban: 'DE89370400440532013000',
  paymentInstructions: 'Please pay by bank transfer, and quote the invoice number.',
};

export const platforms: Platform[] = [
  { id: 'fiverr', name: 'Fiverr', defaultCommissionPct: '20', removed: false },
  { id: 'upwork', name: 'Upwork', defaultCommissionPct: '10', removed: false },
];

export const clients: (Pick<Client, 'id' | 'name' | 'defaultCurrency'> & Partial<Client>)[] = [
  {
    id: 'harbor',
    name: 'Harbor Labs',
    defaultCurrency: 'EUR',
    country: 'DE',
    email: 'accounts@harbor.example',
    phone: '+49 40 66969 123',
    address: 'Am Kai 7\n20457 Hamburg',
    taxId: 'DE987654321',
    defaultTaxes: [{ name: 'VAT', percent: '19' }],
  },
  {
    id: 'northlight',
    name: 'Northlight Games',
    defaultCurrency: 'USD',
    country: 'CA',
    email: 'art@northlight.example',
    notes: 'Prefers FBX. Feedback usually comes on Fridays.',
  },
  { id: 'mare', name: 'Estúdio Maré', defaultCurrency: 'BRL', country: 'BR', email: 'contas@mare.example' },
  {
    id: 'oak',
    name: 'Oak & Ash',
    defaultCurrency: 'GBP',
    country: 'GB',
    address: '4 Mill Yard\nBristol BS1 6QA',
    taxNote: 'Not taxable in Germany. The recipient accounts for VAT.',
  },
  { id: 'kite', name: 'Paper Kite Books', defaultCurrency: 'USD', country: 'US' },
  { id: 'hinoki', name: 'Hinoki Tea', defaultCurrency: 'JPY', country: 'JP' },
];

export interface Engagement extends Pick<Project, 'id' | 'clientId' | 'name' | 'billingModel'> {
  charge: number;
  /** In days before today. One that has not ended is still active. */
  began: number;
  ended?: number;
  /** In days from today. */
  deadline?: number;
  tasks: string[];
  terms?: Partial<Project>;
}

const modelling = ['Blockout', 'Retopology', 'Textures', 'Rigging'];
const filming = ['Storyboard', 'Edit', 'Colour grade'];
const onFiverr = {
  platformId: 'fiverr',
  commissionPct: '20',
  workSource: 'Marketplace',
  includedRevisions: 2,
  revisionCharge: 5000,
};
const onUpwork = { platformId: 'upwork', commissionPct: '10', workSource: 'Marketplace' };
const referred = { workSource: 'Referral' };
const found = { workSource: 'Portfolio' };

export const engagements: Engagement[] = [
  {
    id: 'shop',
    clientId: 'oak',
    name: 'Shop redesign',
    billingModel: 'hourly',
    charge: 6000,
    began: 730,
    ended: 500,
    tasks: ['Wireframes', 'Checkout', 'Testing'],
    terms: found,
  },
  {
    id: 'booking',
    clientId: 'harbor',
    name: 'Booking API',
    billingModel: 'hourly',
    charge: 8000,
    began: 620,
    tasks: ['Data model', 'Payments endpoint', 'Code review', 'Support'],
    terms: referred,
  },
  {
    id: 'social',
    clientId: 'mare',
    name: 'Social media visuals',
    billingModel: 'retainer',
    charge: 600_000,
    began: 540,
    tasks: ['Planning', 'Posts', 'Reels'],
    terms: { ...referred, includedSeconds: 25 * 3600 },
  },
  {
    id: 'props',
    clientId: 'northlight',
    name: 'Tavern props',
    billingModel: 'fixed',
    charge: 110_000,
    began: 470,
    ended: 425,
    tasks: modelling,
    terms: onFiverr,
  },
  {
    id: 'reader',
    clientId: 'kite',
    name: 'Reader app',
    billingModel: 'hourly',
    charge: 5500,
    began: 400,
    tasks: ['Offline library', 'Search', 'Bug fixes'],
    terms: onUpwork,
  },
  {
    id: 'packs',
    clientId: 'hinoki',
    name: 'Packaging renders',
    billingModel: 'fixed',
    charge: 380_000,
    began: 300,
    ended: 250,
    tasks: ['Modelling', 'Lighting'],
    terms: found,
  },
  {
    id: 'dragon',
    clientId: 'northlight',
    name: 'Dragon mount',
    billingModel: 'fixed',
    charge: 95_000,
    began: 190,
    ended: 150,
    tasks: modelling,
    terms: onFiverr,
  },
  {
    id: 'film',
    clientId: 'oak',
    name: 'Brand film',
    billingModel: 'fixed',
    charge: 240_000,
    began: 48,
    deadline: 20,
    tasks: filming,
    terms: found,
  },
  {
    id: 'teaser',
    clientId: 'oak',
    name: 'Teaser cut',
    billingModel: 'fixed',
    charge: 60_000,
    began: 20,
    tasks: filming,
    terms: { ...found, parentId: 'film' },
  },
  {
    id: 'robot',
    clientId: 'northlight',
    name: 'Robot character',
    billingModel: 'fixed',
    charge: 60_000,
    began: 18,
    deadline: 4,
    tasks: modelling,
    terms: { ...onFiverr, budget: 70_000 },
  },
];

export const revisionRequests = [
  'Warmer colours',
  'Broader shoulders',
  'Extra export format',
  'Second outfit',
];
export const notes = ['', '', '', 'First pass', 'Worked in the feedback', 'Tidied up', 'Sent for review'];
