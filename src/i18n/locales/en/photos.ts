export const photos = {
  title: 'Photos',
  kind: {
    before: 'Before',
    after: 'After',
    report: 'Problem',
  },
  photoLabel: {
    before: 'Before photo {{number}}',
    after: 'After photo {{number}}',
    report: 'Problem photo {{number}}',
  },
  addFirst: {
    before: 'Add a before photo',
    after: 'Add an after photo',
  },
  hint: {
    before: 'Show the rooms as you found them.',
    after: 'Show the rooms as you leave them.',
  },
  source: {
    camera: 'Take photo',
    gallery: 'Gallery',
  },
  addPhotos: 'Add photos',
  viewAll: 'View all',
  morePhotos: '{{total}} more photos',
  noPhotos: 'No photos',
  acceptFirst: 'Accept the task to add photos.',
  readOnly: "This task is completed, so its photos can't be changed.",
  offline: 'Offline – photos stay on this phone and are sent later',
  limitReached: 'The limit is {{limit}} photos. Delete one to add another.',
  failedRetry: 'Failed · Retry',
  notLoaded: "Photo couldn't be loaded",
  notLoadedMessage:
    "This photo isn't on your phone yet. It loads when you're back online.",
  previous: 'Previous photo',
  next: 'Next photo',
  deletePhoto: 'Delete photo',
  deleteMessage: "This can't be undone.",
  referenceTitle: 'How it should look',
  referenceLabel: 'Example photo: {{item}}',
  captureFailure: {
    permission_denied: {
      camera: "Allow the camera in your phone's settings to take photos.",
      gallery:
        "Allow access to photos in your phone's settings to use the gallery.",
    },
    failed: {
      camera: "The camera didn't return a photo. Try again.",
      gallery: "The gallery didn't return a photo. Try again.",
    },
    camera_unavailable:
      "The camera isn't available. Pick a photo from the gallery instead.",
    storage_full:
      "Your phone is full, so a photo wasn't saved. Free up space and try again.",
    unreadable_image:
      "A photo couldn't be read and wasn't added. Try another one.",
    limit_reached: "Photos over the limit weren't added.",
  },
};
