export const common = {
  appName: 'Due Ashore',
  loading: 'Loading',
  offline: 'No connection',
  step: 'Step {{step}} of {{total}}',
  deleteNamed: 'Delete {{name}}?',
  action: {
    cancel: 'Cancel',
    continue: 'Continue',
    delete: 'Delete',
    discard: 'Discard',
    done: 'Done',
    retry: 'Try again',
    showMore: 'Show more',
    skip: 'Skip',
  },
  form: {
    faults_one: 'Check the answer marked in red.',
    faults_other: 'Check the {{count}} answers marked in red.',
    leaveTitle: 'Discard your changes?',
    leaveBody: 'What you entered here has not been saved.',
  },
  problem: {
    title: 'That did not work',
    notLoaded: 'Could not load this',
    noAnswer: 'No connection. Find signal or Wi-Fi, then try again.',
    unexpected: 'Something went wrong. Try again in a moment.',
  },
  trouble: {
    crash: 'Something went wrong',
    storage: 'Your data on this phone could not be read',
    body: 'A confirmed plan still alerts your contacts. If this keeps happening, sign in on another phone to end the trip.',
  },
};
