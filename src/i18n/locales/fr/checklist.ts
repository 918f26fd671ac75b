export const checklist = {
  title: 'Checklist',
  required: 'Obligatoire',
  notStarted: 'Vous pourrez cocher les points après avoir commencé la tâche.',
  readOnly: 'La tâche est terminée : cette liste n’est plus modifiable.',
  empty: 'Cette tâche n’a pas de checklist',
};
