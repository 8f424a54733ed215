export const storage = {
  unsaved: 'Not saved yet. The device may be full. Trying again…',
  migrating: 'Bringing your records up to date',
  pleaseWait: 'This can take a little while. Nothing is lost if the app closes.',
  elsewhere: {
    title: 'Open somewhere else',
    message: 'The app is open in another tab or window. Close that one, and this one will go on.',
  },
  damaged: {
    title: 'The records cannot be read',
    message:
      'The records file is damaged. It has not been changed. You can try again, or begin new records and leave the old file on the device.',
  },
  newer: {
    title: 'These records need a newer app',
    message:
      'They were made by a later version, and have not been changed. Update the app to open them, or begin new records and leave the old file on the device.',
  },
  unavailable: {
    title: 'The records could not be opened',
    message:
      'Nothing was changed. Check that the device has free space. In a browser, use an ordinary window and an https address.',
  },
  startAfresh: 'Begin new records',
  afreshWarning:
    'The app will stop using everyone’s old records and start empty. The old file stays on the device.',
  crash: {
    title: 'Something went wrong',
    message: 'Your answers so far are kept.',
  },
};
