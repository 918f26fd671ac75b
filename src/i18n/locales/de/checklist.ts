export const checklist = {
  title: 'Checkliste',
  required: 'Pflicht',
  notStarted: 'Du kannst Punkte abhaken, sobald du die Aufgabe startest.',
  readOnly: 'Die Aufgabe ist erledigt. Die Liste lässt sich nicht mehr ändern.',
  empty: 'Diese Aufgabe hat keine Checkliste',
};
