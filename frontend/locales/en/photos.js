export default {
  photo: 'Photo',
  numbered: 'Photo {{number}}',
  open: '{{name}}: open full screen',
  take: 'Take a photo',
  choose: 'Choose a photo',
  remove: 'Remove the photo',
  removeNumbered: 'Remove photo {{number}}',
  preparing: 'Preparing the photo…',
  tooMany: 'The limit of photos is {{limit}}. The rest were not added.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  fullScreen: 'Full screen',
  missing: 'This photo is no longer on the phone',
  notLoaded: 'The photo will appear when there is a connection',
  cameraDenied: 'To take photos, allow the app to use the camera.',
  allowCamera: 'Allow the camera',
  cameraBlocked:
    'The app may not use the camera. To take photos, open the phone’s settings and allow the camera.',
  openSettings: 'Open settings',
  errors: {
    camera_needs_storage:
      'On this phone the camera needs access to storage. Allow it in the phone’s settings, or choose a photo.',
    photo_missing: 'The photo is no longer on this phone. Add it again, or go on without it.',
    photo_unreadable: 'This file can’t be opened as a photo. Choose a JPEG, PNG or WebP picture.',
    storage_full: 'Not saved: the phone has no free space. Free some and try again.',
  },
};
