export const share = {
  action: 'Share',
  message: 'Listen to “{{title}}” on Cobbletale',
  failed: 'Sharing did not open. Try again.',
  link: {
    noStop: 'No stop {{number}}',
    removedStop: 'That stop is no longer part of this experience',
  },
  print: {
    title: 'Print kit',
    introduction: 'Visitors scan a code and listen in their browser, with nothing to install.',
    itemGroup: 'What to print',
    labels: {
      title: 'Stop labels',
      description_one: 'Number, title and QR code for each stop, on {{count, number}} sheet.',
      description_other: 'Number, title and QR code for each stop, on {{count, number}} sheets.',
    },
    poster: {
      title: 'Entrance poster',
      description: 'Your cover, one large QR code and how to listen.',
    },
    booklet: {
      title: 'Large-print booklet',
      description: 'Every transcript in 18-point type, for visitors who read along.',
    },
    paper: 'Paper',
    paperSizes: {
      a4: 'A4',
      letter: 'Letter',
    },
    action: 'Print or share PDF',
    unpublishedTitle: 'Publish it first',
    unpublishedBody:
      'The codes open your public page, so the print kit needs a published experience of your own.',
    openCreations: 'My creations',
  },
  staleLabels: {
    title_one: '{{count, number}} printed label will be wrong',
    title_other: '{{count, number}} printed labels will be wrong',
    body: 'If you have put labels up, change these after publishing. The print kit will have the new ones.',
    renumbered: 'Becomes {{number}}: reprint it',
    removed: 'Removed: take it down',
    others: 'Also these numbers: {{numbers}}',
    confirm: 'Publish anyway',
    cancel: 'Keep editing',
  },
};
