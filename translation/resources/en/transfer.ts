export const transfer = {
  pick: {
    title: 'Bring your old logbook',
    body: 'Choose a CSV file from another dive app, your dive computer’s software or your own spreadsheet.',
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    nameColumns: 'Name the columns myself',
    columns: 'Columns and units are worked out for you',
    duplicates: 'Dives you already have are skipped',
    confirm: 'Nothing is saved until you confirm',
  },
  refusedTitle: 'Can’t import this file',
  refusals: {
    empty: 'This file is empty. Export it again from the other app.',
    notText:
      'This file isn’t CSV text in UTF-8. Export it as CSV, or open it in a spreadsheet and save it as “CSV UTF-8”.',
    notCsv:
      'This file isn’t a CSV table. Choose CSV as the format when you export from the other app.',
    tooLarge:
      'This file is larger than {{megabytes}} MB. Export the dives without their profiles, or in several parts.',
    tooManyDives:
      'This file holds more than {{dives, number}} dives. Split it and import each part.',
    brokenQuotes:
      'Many rows of this file have quotation marks that are never closed. Open it in a spreadsheet and save it as “CSV UTF-8”.',
    noDiveTable:
      'No dive table was found. It needs a header row with columns such as Date, Depth and Duration.',
    noDives: 'No row of this file holds a dive.',
  },
  openFailed:
    'Couldn’t read that file. If it is in cloud storage, download it to this phone and try again.',
  noDate: 'No date',
  reading: 'Reading the file',
  checking: 'Checking the dives',
  columns: {
    title: 'Check the columns',
    backup:
      'This is a Leadline backup. Every value comes back as it was saved.',
    preview: 'How the first dive is read',
    list: 'Columns',
    used: '{{used}} of {{total}} imported',
    notImported: 'Not imported',
    unnamed: 'Column {{number}}',
    keepInNotes: 'Keep the rest in the notes',
    unitOf: 'Unit of “{{column}}”',
    whichUnit: 'Which unit is “{{column}}” in?',
    dateOrder: 'Date order',
    whichDate: 'Which date is {{example}}?',
    whichDateHint: 'Your answer sets the order for the whole file.',
    dateOrders: {dmy: 'Day first', mdy: 'Month first', ymd: 'Year first'},
    timeUnits: {minutes: 'min', hours: 'h:mm', seconds: 'sec', days: 'days'},
    cubicFeet: 'cu ft',
    missing:
      'Not found: {{fields}}. Choose the column below, or fill in each dive in the next step.',
    brokenHeaders:
      'Some column names have unreadable letters. Save the file as “CSV UTF-8” and import it again, or choose their fields below.',
    answerFirst: 'Answer the question at the top first.',
    next: 'Review dives',
  },
  fields: {
    waterType: 'Salt or fresh water',
    comfort: 'Comfort',
    leadFeel: 'Lead feel',
    helium: 'Helium',
    number: 'Dive number',
    exitTime: 'Exit time',
    sampleTime: 'Profile sample time',
    unitSystem: 'Metric or imperial',
  },
  review: {
    title: 'Review dives',
    progress: '{{accepted, number}} of {{total, number}} accepted',
    filter: 'Show',
    filters: {
      all: 'All {{total, number}}',
      ready: 'Ready {{total, number}}',
      flagged: 'Flagged {{total, number}}',
      duplicate: 'Duplicates {{total, number}}',
    },
    row: 'Row {{line}}',
    accept: 'Accept',
    accepted: 'Accepted',
    skip: 'Skip',
    skipped: 'Skipped',
    acceptReady: 'Accept all ready ({{total, number}})',
    duplicates: {
      logbook: 'Already in your logbook',
      file: 'Repeats an earlier row',
    },
    allKnown: 'Your logbook already has every dive in this file.',
    add_one: 'Add {{count, number}} dive',
    add_other: 'Add {{count, number}} dives',
    nothingAccepted: 'Accept or edit a dive to add it.',
    undecided_one: '{{count, number}} undecided dive won’t be added.',
    undecided_other: '{{count, number}} undecided dives won’t be added.',
    editRow: 'Edit row {{line}}',
    acceptEdit: 'Accept this dive',
  },
  problems: {
    missing: '{{field}}: missing.',
    unreadable: '{{field}}: “{{cell}}” can’t be read.',
    outOfRange: '{{field}}: “{{cell}}” is out of range.',
    inFuture: '{{field}}: “{{cell}}” is in the future.',
    tooLong: '{{field}}: too long.',
    brokenLetters:
      '{{field}}: some letters are unreadable. Retype them, or save the file as “CSV UTF-8” and import it again.',
    misshapen:
      'A stray separator or quotation mark may have moved values into the wrong columns.',
  },
  summary: {
    title_one: '{{count, number}} dive added',
    title_other: '{{count, number}} dives added',
    duplicates: 'Duplicates skipped',
    passedOver: 'Skipped or undecided',
    leftOut: 'Rows that aren’t dives',
    priorTitle: 'Keep your dive numbers?',
    priorBody:
      'This file starts at dive {{number}}. Your numbers and total can count the dives before it.',
    priorAction_one: 'Count {{count, number}} earlier dive',
    priorAction_other: 'Count {{count, number}} earlier dives',
    priorSaved: 'Saved. You can change the earlier dives in your profile.',
    openLog: 'Open the log',
    another: 'Import another file',
  },
  export: {
    body: 'A backup in two CSV files that any spreadsheet opens. It needs no connection.',
    dives: 'Logbook file',
    divesBody:
      'Every field of every dive, in metric units. Import this file to get them all back.',
    gear: 'Gear file',
    gearBody: 'Every item, with its whole service history.',
    items_one: '{{count, number}} item',
    items_other: '{{count, number}} items',
    noPhotos:
      'Photos, cards and trips are not in these files. They stay in your account.',
    share: 'Share CSV files',
    failed:
      'Couldn’t share the files. Your phone may be out of space. Free some and try again.',
    emptyTitle: 'Nothing to export yet',
    emptyBody: 'Once you have dives or gear, you can back them up here.',
  },
} as const;
