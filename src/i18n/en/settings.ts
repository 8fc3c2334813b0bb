export const settings = {
  sections: { time: 'Time', invoices: 'Invoices', money: 'Money', data: 'Your data' },
  goal: {
    title: 'Daily goal',
    hours: 'Hours a day',
    everyDay: '{{time}} a day',
    perWeek: '{{time}} a week',
    byWeekday: 'Different by weekday',
    dayOffHint: '0 is a day off.',
    tooLong: 'A day has 24 hours.',
  },
  firstWeekday: 'First day of the week',
  privacy: 'Your books stay on this phone. There is no account.',
} as const;
