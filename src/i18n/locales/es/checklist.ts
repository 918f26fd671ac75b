export const checklist = {
  title: 'Lista de control',
  required: 'Obligatorio',
  notStarted: 'Podrás marcar los puntos cuando empieces la tarea.',
  readOnly: 'La tarea está terminada y esta lista ya no se puede cambiar.',
  empty: 'Esta tarea no tiene lista de control',
};
