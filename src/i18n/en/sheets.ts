export default {
  sheets: {
    import: 'Import spreadsheet',
    importHint: 'Add cards from a CSV file',
    export: 'Export spreadsheets',
    exportHint: 'Two CSV files: your cards, then their history',
    exporting: 'Preparing the files…',
    nothingToExport: 'There are no cards to export yet.',
    heading: 'Check your cards',
    subtitle: 'Nothing is saved until you tap Import.',
    confirm: 'Import',
    confirmCards_one: 'Import {{count, number}} card',
    confirmCards_other: 'Import {{count, number}} cards',
    importing: 'Importing…',
    imported_one: '{{count, number}} card imported',
    imported_other: '{{count, number}} cards imported',
    unreadable: 'This file cannot be imported',
    chooseAnother: 'Choose another file',
    line: 'Line {{line}}',
    sameAs: 'Same as line {{line}}',
    skipped: 'Skipped',
    paidOn: 'Paid {{amount}} on {{day}}',
    sections: {
      unknown: 'Columns not recognised',
      columns: 'Columns',
      problems: 'Rows with problems',
      cards: 'New cards',
      existing: 'Already in Stampwell',
    },
    counts: {
      cards: 'New: {{number}}',
      problems: 'With problems: {{number}}',
      existing: 'Skipped: {{number}}',
      leftOut: 'Columns left out: {{number}}',
    },
    hints: {
      unknown: 'Say what each one holds, or it is left out.',
      columns: 'What each column of the sheet holds.',
      problems:
        'These are left out. Correct them in the sheet and import it again.',
      cards: 'As they will look on the Cards screen.',
      existing: 'These stay as they are in the app.',
    },
    allColumns: 'Show all columns',
    unnamedColumn: 'Column {{number}}',
    columnExample: 'For example: {{text}}',
    leaveOut: 'Leave out',
    currencyHint: 'For rows that do not name one',
    undated_one:
      '{{count, number}} card has no opening date. It gets today’s, or its earliest date if that has passed.',
    undated_other:
      '{{count, number}} cards have no opening date. Each gets today’s, or its earliest date if that has passed.',
    questions: {
      dateOrder: 'Which date is “{{text}}” on line {{line}}?',
      decimalMark: 'How much is “{{text}}” on line {{line}}?',
      hint: 'Your answer applies to the whole sheet.',
      whole: '{{number}}, with no decimals',
      fraction: '{{number}} and a fraction',
    },
    /** Beside those that are form labels. */
    columns: {
      balance: 'Balance',
      archived: 'Archived',
      parts: 'Parts',
      entry: 'Entry',
      refund: 'Refund',
      change: 'Change',
      bonus: 'Bonus',
    },
    /** What people type in a cell, parted by commas. An export writes the first `yes`. */
    words: {
      yes: 'Yes, y, true, x',
      no: 'No, n, false',
      nothing: 'n/a, na, none, never, no expiry, unlimited',
      total: 'total, totals, subtotal, grand total, sum',
    },
    file: {
      tooLarge:
        'A sheet can be at most {{most, number}} MB. Split it into smaller files.',
      tooManyRows:
        'A sheet can have at most {{most, number}} rows. Split it into smaller files.',
      notText:
        'This is a workbook, or text that is not UTF-8. In your spreadsheet program, save it as “CSV UTF-8” and choose that file.',
      empty: 'This sheet has no cards in it.',
      noHeader:
        'This sheet has no row of column names. Add one above the cards, with names such as Store, Service, Amount paid and Total visits.',
      quotes:
        'Line {{line}} has a quotation mark that is not closed or is out of place. Remove it, or save the sheet again as “CSV UTF-8”.',
      secondTable:
        'Line {{line}} starts another table with different columns. Save each table as a file of its own.',
      history:
        'This is an exported history. To import cards, choose the cards file that came with it.',
      missingColumn: 'No column holds “{{field}}”, which every card needs.',
      doubledColumn:
        'More than one column holds “{{field}}”. Leave out all but one.',
    },
    row: {
      at: '{{field}}: {{reason}}',
      atText: '{{field}} “{{text}}”: {{reason}}',
      ragged:
        'This row has more cells than there are columns. Put quotation marks around any text or amount that contains the separator.',
      date: 'Write a day, a month and a year, such as 2027-03-31.',
      serial:
        'This date was saved as a number. Format its column as dates, and save again.',
      notCard:
        'This is not a card, which needs a store, a service and an amount paid.',
      mixedDates:
        'Lines {{first}} and {{second}} put the day and the month in different orders, so this date is unclear. Write it like 2027-03-31.',
      oneOf: 'Use one of: {{choices}}.',
      noKind:
        'Fill it in, or give the card Total visits, a Face value or an End date.',
      notOfKind:
        'A {{kind}} card has no place for this. Empty the cell, or change the Kind.',
      otherCurrency: 'This is not in the row’s currency, {{currency}}.',
      unclearSign:
        'Several currencies use this sign. Choose one, or put its code in a Currency column.',
      shortened:
        'The spreadsheet program may have cut this number short. Format the cell as text, and type all its digits.',
      balance: 'Enter what is left on the card, at most {{most}}.',
      balanceDiffers:
        'The other cells leave {{balance}}. Correct them, or empty this one.',
    },
  },
} as const;
