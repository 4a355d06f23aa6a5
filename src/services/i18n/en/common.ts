export const common = {
  back: 'Back',
  cancel: 'Cancel',
  save: 'Save',
  done: 'Done',
  retry: 'Retry',
  delete: 'Delete',
  clearText: 'Clear text',
  goHome: 'Back to Home',
  latinOnly: 'Only Latin letters and symbols are supported',
  category: {
    all: 'All fonts',
    freemium: 'Freemium',
    commercial: 'Commercial',
    google: 'Google Web Fonts',
  },
} as const;
