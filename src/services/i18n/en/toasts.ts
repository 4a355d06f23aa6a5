export const toasts = {
  writeFailed: 'Couldn’t save to this phone. Free up some space and try again.',
  deleteFailed: 'Couldn’t delete. Try again.',
  linkFailed: 'Couldn’t open the publisher’s page.',
  shareFailed: 'Couldn’t share. Copy the name instead.',
  copyFailed: 'Couldn’t copy. Try again.',
  nameCopied: 'Font name copied',
  cssCopied: 'CSS copied',
} as const;
