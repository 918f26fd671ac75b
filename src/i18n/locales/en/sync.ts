export const sync = {
  title: 'Sync status',
  everythingSent: 'Everything is sent',
  nothingElse: 'Nothing else to send',
  lastSync: 'Last checked: {{time}}',
  offline:
    "Offline – your work is saved on this phone and is sent when you're back online",
  stillOffline: "Still no connection. We'll keep trying.",
  unreadableWork:
    "Some work saved on this phone couldn't be read and wasn't sent. Check your recent tasks and tell your coordinator.",
  retryNow: 'Retry now',
  details: 'Details',
  discard: 'Discard',
  sending: 'Sending',
  sendState: {
    uploaded: 'Sent',
    pending: 'Waiting',
    failed: 'Not sent',
  },
  removedTask: 'Task no longer on your list',
  drafts: 'Unfinished problem reports',
  change: {
    accept: 'Task accepted',
    start: 'Task started',
    complete: 'Task completed',
    tick_one: '{{count}} checklist item',
    tick_other: '{{count}} checklist items',
    delete_photo_one: '{{count}} photo deleted',
    delete_photo_other: '{{count}} photos deleted',
  },
  photoCount: {
    before_one: '{{count}} before photo',
    before_other: '{{count}} before photos',
    after_one: '{{count}} after photo',
    after_other: '{{count}} after photos',
    report_one: '{{count}} problem photo',
    report_other: '{{count}} problem photos',
  },
  completionBlocked:
    "Waits until you retry or replace the photo that wasn't sent.",
  photosFailed_one: "A photo wasn't sent",
  photosFailed_other: "{{count}} photos weren't sent",
  reportFailed: "A report wasn't sent",
  deletePhotosTitle_one: 'Delete this photo?',
  deletePhotosTitle_other: 'Delete {{count}} photos?',
  discardReportTitle: 'Discard this report?',
  discardMessage: "Your coordinator won't receive this. It can't be undone.",
  captureInterrupted:
    "The app was closed while the camera was open, so that photo wasn't saved. Please take it again.",
  reason: {
    task_removed:
      'The task is no longer on your list. Its photos stay here, and are sent if you get it back.',
    task_not_accepted: 'Accept the task again to send its photos.',
    task_completed: 'The task is already completed and takes no more photos.',
    report_failed: 'The report has to be sent first.',
    file_missing:
      'The photo is no longer on this phone. Delete it and take a new one.',
    photo_limit_reached:
      'The photo limit is reached. Delete another photo, then retry.',
    photo_empty: 'The photo is empty. Delete it and take a new one.',
    photo_invalid:
      'The photo is damaged. Retry, or delete it and take a new one.',
    photo_too_large: 'The photo is too large. Delete it and take a new one.',
    request_too_large: 'It is too large to send.',
    task_not_found: "The task can't be found. Tell your coordinator directly.",
    wrong_task_status:
      'The task was changed in the meantime. Check it, then retry.',
    other:
      "It wasn't accepted. Retry, and tell your coordinator if it happens again.",
  },
  notice: {
    invalid_transition:
      'The task was changed in the meantime, so your last step was undone',
    wrong_task_status:
      "The task's status changed, so your last change was undone",
    start_too_early:
      "Not started: it's too early for this task. Check its time.",
    photos_missing: 'Not completed: a before or after photo is missing',
    checklist_incomplete:
      "Not completed: a required checklist item isn't ticked",
    other: "Your last change wasn't accepted. Check the task.",
  },
};
