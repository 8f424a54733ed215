export const storage = {
  unsaved: 'Not saved yet. The device may be full. Trying again…',
  full: 'The device is full. Please free some space soon.',
  salvaging: 'Saving what can be read',
  migrating: 'Bringing your records up to date',
  pleaseWait: 'This can take a little while. Nothing is lost if the app closes.',
  elsewhere: {
    title: 'Open somewhere else',
    message: 'The app is open in another tab or window. Close that one, and this one will go on.',
  },
  damaged: {
    title: 'The records cannot be read',
    message:
      'The records file is damaged. The app can carry all that is still readable into a new file. The old one stays on the device.',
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
  salvage: 'Save what can be read',
  noNewFile: 'The new file could not be made. Check that the device has free space, and try again.',
  saved: {
    all: { title: 'Everything was saved', message: 'The damage had not reached any record.' },
    some: {
      title: 'These records were saved',
      message:
        'Anything else was in the damaged part. Please check the names and choices in Settings.',
    },
    none: { title: 'No practice could be saved', message: 'The app will begin new records.' },
    learners: 'Learners',
    answers: 'Answers',
    passes: 'Passes',
  },
  goOn: 'Go on',
  startAfresh: 'Begin new records',
  afreshWarning:
    'The app will stop using everyone’s old records and start empty. The old file stays on the device.',
  late: {
    title: 'Still loading',
    message: 'This part of the app has not arrived yet. It will open as soon as it does.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your answers so far are kept.',
  },
};
