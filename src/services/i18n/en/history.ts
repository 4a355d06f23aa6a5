export const history = {
  title: 'History',
  today: 'Today',
  yesterday: 'Yesterday',
  waiting: 'Waiting for connection',
  identifying: 'Identifying…',
  noMatch: 'No match',
  noLatinGlyphs: 'No Latin letters',
  empty: {
    title: 'No identifications yet',
    hint: 'Fonts you identify are kept here, and open without a connection.',
  },
  clear: {
    action: 'Clear all',
    title: 'Clear all history?',
    message: 'Every identification is deleted, with its photo and results. This can’t be undone.',
    confirm: 'Clear history',
  },
} as const;
