export const today = {
  empty: {
    title: 'No time logged today',
    message: 'Start a timer on a project, or add an entry by hand.',
    action: 'Go to Projects',
  },
  entries: 'Entries',
  recent: 'Recent',
  deadlines: 'Deadlines',
  goal: {
    tracked: 'Tracked',
    toGo: 'of {{goal}} · {{left}} to go',
    met: 'of {{goal}} · goal met',
    dayOff: 'Day off',
    byTheClock: '{{time}} by the clock',
  },
  week: {
    title: 'Week',
    open: 'Week view',
    previous: 'Previous week',
    next: 'Next week',
    goTo: 'Go to a day',
    ofGoal: 'of {{goal}}',
    noEntries: 'No time logged on this day.',
  },
} as const;
