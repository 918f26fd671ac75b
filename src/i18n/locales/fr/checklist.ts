export const checklist = {
  title: 'Checklist',
  required: 'Obligatoire',
  notStarted: 'Vous pourrez cocher les points après avoir commencé la tâche.',
  readOnly: 'La tâche est terminée\u00A0: cette liste n’est plus modifiable.',
  empty: 'Cette tâche n’a pas de checklist',
};
