export const settings = {
  sections: { time: 'Time', invoices: 'Invoices', money: 'Money', data: 'Your data' },
} as const;
