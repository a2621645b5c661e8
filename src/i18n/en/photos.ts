export const photos = {
  change: 'Change photo',
  add: 'Add photo',
  title: 'Student photo',
  onAnotherPhone: 'The photo is on another phone. A new one replaces it.',
  onThisPhone: 'The photo stays on this phone.',
  camera: 'Take a photo',
  gallery: 'Choose from gallery',
  remove: 'Remove photo',
  'denied.title': 'Camera access is off',
  'denied.message':
    'To take a photo, allow the camera for Baithak in Settings. You can save the student without a photo.',
  'denied.openSettings': 'Open Settings',
  'denied.notNow': 'Not now',
  failed: 'The photo could not be added. Try again, or save without one.',
} as const;
