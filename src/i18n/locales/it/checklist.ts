export const checklist = {
  title: 'Checklist',
  required: 'Obbligatorio',
  notStarted: 'Potrai spuntare le voci dopo aver iniziato l’incarico.',
  readOnly: 'L’incarico è completato: la checklist non si può più modificare.',
  empty: 'Questo incarico non ha una checklist',
};
