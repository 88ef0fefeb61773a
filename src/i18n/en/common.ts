export default {
  app: { name: 'Stampwell', tagline: 'Use what you paid for.' },
  tabs: {
    Cards: 'Cards',
    Bookings: 'Bookings',
    Stats: 'Stats',
    Settings: 'Settings',
  },
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    done: 'Done',
    save: 'Save',
    search: 'Search',
    undo: 'Undo',
    tryAgain: 'Try again',
    loading: 'Loading',
    optional: 'Optional',
    notSet: 'Not set',
    clear: 'Clear {{field}}',
    openSettings: 'Open settings',
    noMatches: 'Nothing matches your search',
    failed: 'That did not work, and nothing was changed. Please try again.',
    loadFailed: 'This could not be loaded.',
    gone: 'This has been deleted.',
    dayAndTime: '{{day}}, {{time}}',
    dayRange: '{{from}} – {{to}}',
  },
  /** In moment's notation. */
  patterns: {
    day: 'D MMMM',
    dayAndYear: 'D MMMM YYYY',
    fullDay: 'D MMM YYYY',
    weekday: 'ddd D MMM',
    weekdayAndYear: 'ddd D MMM YYYY',
    month: 'MMMM',
    monthAndYear: 'MMMM YYYY',
    year: 'YYYY',
    time12: 'h:mm A',
    time24: 'HH:mm',
  },
  startup: {
    title: 'Your data could not be opened',
    cannotOpen:
      'Nothing has been changed or deleted. Check that the phone has free space and that Stampwell is open only once, then try again.',
    newerData:
      'It was saved by a newer version of Stampwell. Update the app to open it. Nothing has been changed.',
  },
  lock: {
    title: 'Stampwell is locked',
    hint: 'Use your fingerprint, face or passcode.',
    unlock: 'Unlock',
    prompt: 'Unlock Stampwell',
    needsPasscode:
      'Set a passcode or biometrics in your phone’s settings first.',
  },
} as const;
