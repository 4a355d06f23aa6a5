export const errors = {
  timeout: {
    title: 'Took too long',
    hint: 'The search didn’t answer within 20 seconds. Check your connection and try again.',
  },
  unavailable: {
    title: 'Search is unavailable',
    hint: 'We couldn’t reach the font search. Your selection is saved, so you can try again later.',
  },
  noLatinGlyphs: {
    hint: 'We found no Latin letters in this selection. Try another line of the photo.',
  },
  storageFailed: {
    title: 'Storage problem',
    hint: 'A file on this phone couldn’t be read or saved. Free up some space and try again.',
  },
  refused: {
    title: 'Request refused',
    hint: 'The search turned this request down. Try again in a moment, or change the selection.',
  },
  code: 'Code: {{code}}',
  deletedIdentification: {
    title: 'This identification was deleted',
    hint: 'Its photo and results are no longer on this phone.',
  },
  notFound: {
    title: 'Nothing here',
    hint: 'This link doesn’t lead anywhere in Typeloupe.',
  },
  unexpected: {
    title: 'Something went wrong',
    hint: 'Typeloupe couldn’t show this screen. Nothing has been deleted.',
    action: 'Try again',
  },
} as const;
