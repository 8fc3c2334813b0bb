export const backup = {
  cannotOpen: {
    newer: {
      title: 'Update the app to open your books',
      message: 'They were saved by a newer version. Nothing has been changed.',
    },
    unreadable: {
      title: 'Your books could not be opened',
      message: 'Nothing has been changed. Free some space or restart the phone, then try again.',
    },
    retry: 'Try again',
  },
} as const;
