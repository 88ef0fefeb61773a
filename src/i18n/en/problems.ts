export default {
  invalid: {
    form: 'Check the marked fields.',
    required: 'This is required.',
    tooLong: 'Use at most {{most, number}} characters.',
    day: 'Enter a date between {{from}} and {{to}}.',
    time: 'Enter a time of day.',
    wholeNumber: 'Enter a whole number from {{least}} to {{most}}.',
    amount: 'Enter an amount, such as {{example}}.',
    negative: 'The amount cannot be negative.',
    noDecimals: '{{currency}} amounts have no decimals.',
    decimals: '{{currency}} amounts have at most {{most}} decimals.',
    overCap: 'The most is {{cap}}.',
    currency: 'Use a currency code, such as USD.',
    rating: 'A rating is from 1 to 5.',
    endBeforeStart: 'The end date must be after the start date.',
    lastBeforeFirst: 'The last day cannot be before the first.',
    expiryBeforeOpening: 'The expiry date cannot be before the opening date.',
    expiryTooEarly: 'The expiry date cannot be before {{day}}.',
    needsNewExpiry:
      'This card’s expiry date is {{day}}. Set a new one to use this top-up.',
    beforeOpening:
      'This card was opened on {{day}}. The date cannot be earlier.',
    openingAfterEntry:
      'The opening date cannot be after the card’s first entry, on {{day}}.',
    pastLatestDay:
      'That would run past {{day}}, the latest date that Stampwell takes.',
    futureVisit: 'A visit cannot be in the future.',
    termsOverlap: 'This overlaps the term from {{from}} to {{to}}.',
    pausesOverlap: 'This overlaps the pause from {{from}} to {{to}}.',
    pauseAfterEnd: 'A pause must start by the card’s last day, {{day}}.',
    fixedByHistory: 'This cannot be changed once the card has other entries.',
    openingStays: 'The opening purchase is edited with the card.',
    addsNothing: 'A top-up must add something.',
    changesNothing: 'That would leave the balance as it is.',
    refundOverPaid: 'A refund cannot be more than the {{paid}} that you paid.',
    closed: 'This card is closed.',
    alreadyCompleted: 'This booking already has a visit.',
  },
  warnings: {
    overdraft: 'This takes the balance below zero, to {{amount}}.',
    closed: 'This card was closed on {{day}}.',
    ended: 'This card has expired. Its last day was {{day}}.',
    paused: 'This card is paused until {{day}}.',
    notStarted: 'This card does not start until {{day}}.',
    bookedAfterEnd: 'This goes past the card’s last day, {{day}}.',
    bookedInPast: 'This time has already passed.',
    reminderPassed:
      'The reminder time has already passed, so none will be sent.',
  },
  full: {
    rowCount:
      'Stampwell holds at most {{most, number}} records. Delete an old card to make room.',
    rowBytes:
      'Stampwell holds at most {{most, number}} MB of records. Delete an old card to make room.',
    photoCount:
      'Stampwell holds at most {{most, number}} photos. Delete some to make room.',
    photoBytes:
      'Stampwell holds at most {{most, number}} MB of photos. Delete some to make room.',
  },
} as const;
