export const checklist = {
  title: 'Checklist',
  required: 'Required',
  notStarted: 'You can tick items once you start the task.',
  readOnly: "The task is completed, so this list can't be changed.",
  empty: 'This task has no checklist',
};
