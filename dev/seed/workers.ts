export const WORKERS = {
  ines: {
    displayName: 'Inês Carvalho',
    email: 'ines@example.com',
    locale: 'en',
  },
  camille: {
    displayName: 'Camille Moreau',
    email: 'camille@example.com',
    locale: 'fr',
  },
  jonas: {
    displayName: 'Jonas Weber',
    email: 'jonas@example.com',
    locale: 'de',
  },
  lucia: {
    displayName: 'Lucía Navarro',
    email: 'lucia@example.com',
    locale: 'es',
  },
  marco: {
    displayName: 'Marco Bellini',
    email: 'marco@example.com',
    locale: 'it',
  },
  tiago: {
    displayName: 'Tiago Mendes',
    email: 'tiago@example.com',
    locale: 'pt',
  },
} as const;

export type WorkerKey = keyof typeof WORKERS;
