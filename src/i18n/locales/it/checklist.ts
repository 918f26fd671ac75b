export const checklist = {
  title: 'Checklist',
  required: 'Obbligatorio',
  notStarted: 'Potrai spuntare le voci dopo aver iniziato l’incarico.',
  readOnly: 'L’incarico è completato: la lista non si può più modificare.',
  empty: 'Questo incarico non ha una checklist',
};
