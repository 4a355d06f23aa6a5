export const settings = {
  title: 'Settings',
  defaults: 'Defaults',
  category: {
    label: 'Category',
    title: 'Default category',
    hint: {
      all: 'The whole catalogue',
      freemium: 'Free of charge, sometimes with limits',
      commercial: 'Sold by their publishers',
      google: 'Open source, served by Google Fonts',
    },
  },
  previewText: {
    label: 'Preview text',
    title: 'Default preview text',
    hint: 'Up to {{maxLength}} characters. Leave it empty to preview the letters in your photo.',
    empty: 'From the photo',
  },
  privacy: 'Privacy',
  photos: {
    title: 'Your photos stay on this phone',
    text: 'Only the area around your selection is sent, and our server deletes it after 24 hours.',
  },
  deleteData: {
    action: 'Delete my data',
    title: 'Delete your data?',
    message:
      'Your history and its photos are deleted from this phone, and your selections from our server. This can’t be undone.',
    deleted: 'Your data was deleted from this phone and from our server.',
    queued:
      'Your data was deleted from this phone. We couldn’t reach our server and will ask it again.',
    failed: 'Your data couldn’t be deleted. Try again.',
  },
  about: 'About',
  latin: { title: 'Latin letters only', text: 'Typeloupe identifies Latin letters and symbols.' },
  copyright: {
    title: 'Font copyright',
    text: 'Every font belongs to its publisher and designer. Typeloupe only links to them. Getting and respecting the licence is up to you.',
  },
} as const;
