export const reports = {
  title: 'Report a problem',
  cardTitle: 'Reported problems',
  categoryLabel: 'What did you find?',
  category: {
    damage: 'Damage',
    needs_repair: 'Needs repair',
    supplies_low: 'Supplies low',
    left_by_guest: 'Left by a guest',
    cannot_get_in: "Can't get in",
    other: 'Other',
  },
  chooseCategory: 'Choose what you found.',
  descriptionLabel: 'Describe it',
  descriptionPlaceholder: 'What is it, and in which room?',
  describeOther: 'Describe the problem in a few words.',
  urgentLabel: 'Urgent for the next guest',
  urgentChip: 'Urgent',
  send: 'Send to coordinator',
  discardDraft: 'Discard report',
  taskRemoved:
    'This task is no longer on your list. You can still send the report.',
  delivery: {
    sent: {
      title: 'Report sent',
      message: 'Thank you. Your coordinator can see it now.',
    },
    sending: {
      title: 'Sending your report',
      message: "It's saved on this phone. You don't need to wait here.",
    },
    offline: {
      title: 'Saved, not sent yet',
      message: "Your report will be sent as soon as you're back online.",
    },
    failed: {
      title: 'Not everything was sent',
      message:
        'The report or one of its photos was refused. Open the details to try again.',
    },
  },
  callIfUrgent: "If it can't wait, call your coordinator.",
};
