export const shell = {
  appName: 'Baithak',
  'tab.home': 'Home',
  'tab.students': 'Students',
  'tab.seats': 'Seats',
  'tab.fees': 'Fees',
  'tab.more': 'More',
  storageFailure: 'This could not be saved on the phone. Free up some space and try again.',
  networkFailure: 'Could not reach the server. Check your internet connection and try again.',
  'crash.title': 'Something went wrong',
  'crash.message':
    'Everything that you saved is safe on this phone. Try again, and restart the app if this comes back.',
  'notFound.title': 'Page not found',
  'notFound.message': 'This link does not lead anywhere in Baithak.',
  'missingSettings.title': 'This build is not set up',
  'missingSettings.message':
    'It cannot reach its server. Set these values in .env and build the app again.',
} as const;
