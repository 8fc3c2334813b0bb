export const clients = {
  add: 'Add client',
  new: 'New client',
  edit: 'Edit client',
  empty: {
    title: 'No clients yet',
    message: 'Add the people and companies you work for. A name is all it takes.',
  },
  fields: {
    company: 'Company',
    email: 'E-mail',
    phone: 'Phone',
    country: 'Country',
    notes: 'Notes',
    address: 'Address',
    taxId: 'Tax ID',
    taxNote: 'Tax note',
    taxNoteHint: 'Printed on invoices, for reverse charge or an exemption.',
  },
  onInvoices: 'On invoices',
  taxes: { add: 'Add tax', name: 'Tax name', example: 'VAT', percent: 'Tax %', remove: 'Remove tax' },
} as const;
