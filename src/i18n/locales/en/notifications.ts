export const notifications = {
  title: 'Notifications',
  channel: 'Updates and reminders',
  open: 'Open',
  on: 'On',
  off: 'Off',
  blocked: {
    title: 'Notifications aren’t allowed',
    body: 'Your phone shows none of these until you allow them.',
  },
  switches: {
    notifyOnArrival: {
      label: 'Arriving at a stop',
      hint: 'An alert while your phone is in your pocket',
    },
    notifyOnDownloadUpdate: {
      label: 'New versions',
      hint: 'When something you downloaded has a new version',
    },
    notifyOnUnfinishedWalk: {
      label: 'Unfinished walks',
      hint: 'One reminder, a day after you stop',
    },
  },
  download_update: {
    title: 'A download has an update',
    body: 'There’s a new version of “{{title}}”.',
  },
  unfinished_walk: {
    title: 'Finish your walk',
    body: '“{{title}}” is waiting where you left off.',
  },
};
