export default {
  backup: {
    title: 'Backup',
    clouds: { icloud: 'iCloud', drive: 'Google Drive' },
    now: 'Back up now',
    last: 'Last backup: {{when}}',
    never: 'No backup yet',
    restore: 'Restore',
    restoreHint: 'From {{cloud}}',
    auto: 'Auto-backup',
    autoHint: 'Weekly, when you open Stampwell',
    autoFailed: 'Auto-backup did not run. {{reason}}',
    saveFile: 'Save to a file',
    saveFileHint: 'Keep a copy, or move between iPhone and Android',
    restoreFile: 'Restore from a file',
    restoreFileHint: 'Choose a backup that you saved',
    disconnect: 'Disconnect Google',
    disconnectHint: 'Your backups stay in Drive',
    disconnected: 'Google is disconnected, and auto-backup is off',
    done: 'Backup complete',
    restored: 'Backup restored',
    notMade: 'The backup did not finish',
    notRestored: 'Nothing was restored',
    leftOutTitle: 'Some photos were left out',
    leftOut_one:
      '{{count}} photo was missing from this phone. Everything else is in the backup.',
    leftOut_other:
      '{{count, number}} photos were missing from this phone. Everything else is in the backup.',
    steps: {
      connecting: 'Connecting…',
      packing: 'Preparing the backup…',
      checking: 'Checking the backup…',
      uploading: 'Uploading…',
      downloading: 'Downloading…',
      restoring: 'Restoring…',
    },
    replace: {
      title: 'Replace the cloud backup?',
      message:
        'Your cloud has a backup from {{when}}, which may hold data that is not on this phone. To get that data back, cancel and choose Restore.',
      confirm: 'Replace',
    },
    confirm: {
      title: 'Restore this backup?',
      backup: 'Backup from {{when}}',
      phone: 'On this phone now',
      missing_one: '{{count}} photo was missing when the backup was made.',
      missing_other:
        '{{count, number}} photos were missing when the backup was made.',
      warning:
        'Restoring replaces all Stampwell data on this phone. This cannot be undone.',
    },
    counts: {
      cards_one: '{{count}} card',
      cards_other: '{{count, number}} cards',
      visits_one: '{{count}} visit',
      visits_other: '{{count, number}} visits',
      bookings_one: '{{count}} booking',
      bookings_other: '{{count, number}} bookings',
      photos_one: '{{count}} photo',
      photos_other: '{{count, number}} photos',
    },
    older: {
      title: 'The newest backup is damaged',
      message:
        'There is an earlier one, from {{when}}. Nothing has been changed so far.',
      confirm: 'Use earlier backup',
    },
    start: {
      button: 'Restore a backup',
      title: 'Where is your backup?',
      fromCloud: 'In {{cloud}}',
      fromFile: 'In a file',
    },
    hint: {
      never: 'Not backed up yet.',
      stale: 'No backup in 30 days.',
      action: 'Back up',
      dismiss: 'Dismiss the backup hint',
    },
    problems: {
      unavailable: 'Cloud not available — signed out or offline',
      cloudFull:
        'Your cloud storage is full. Free some space there and try again.',
      phoneFull:
        'This phone is too full. Free about {{megabytes, number}} MB and try again.',
      garbled: 'The backup did not reach the cloud intact. Please try again.',
      stillDownloading:
        'iCloud is still downloading your backup. Stay online and try again in a few minutes.',
      noBackup:
        'There is no backup in your cloud yet. On a new phone, check that you use the same account, and give it a few minutes.',
      noCards: 'There is nothing to back up yet. Add a card first.',
      damaged:
        'This backup is damaged and cannot be restored. Nothing was changed.',
      foreign: 'This file is not a Stampwell backup. Nothing was changed.',
      newer:
        'This backup was made by a newer version of Stampwell. Update the app to restore it.',
      unverified:
        'The backup could not be written correctly. Please try again.',
      busy: 'A backup or restore is already running. Please wait for it to finish.',
      notOurs:
        'Your cloud has a backup from {{when}}, which may hold data that is not on this phone. Restore it, or choose Back up now to replace it.',
    },
    tooLarge: {
      bytes:
        'This is larger than the {{most, number}} GB that a backup can be.',
      rowBytes:
        'This backup has more than the {{most, number}} MB of records that Stampwell holds.',
      rows: 'This backup has more than the {{most, number}} records that Stampwell holds.',
      photos:
        'This backup has more than the {{most, number}} photos that Stampwell holds.',
      photoBytes:
        'This backup has more than the {{most, number}} MB of photos that Stampwell holds.',
    },
  },
} as const;
