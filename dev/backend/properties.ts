import { INITIAL_DEVICE_STATE } from '../standIns/deviceState';
import type { ChecklistItemRow, PropertyRow, SecretRow } from './rows';
import type { SqlClient } from './sql';

export const DEFAULT_SECRET = {
  accessCode: '4821#',
  wifiSsid: 'AlfamaLoft_5G',
  wifiPassword: 'tejo-azul-1755',
  wifiSecurity: 'WPA',
} satisfies SecretRow;

/** The simulated phone starts 50 m from this property. */
export const DEFAULT_PROPERTY = {
  name: 'Alfama River Loft',
  addressLine: 'Rua dos Remédios 84, 3.º Esq.',
  city: 'Lisboa',
  postcode: '1100-449',
  country: 'PT',
  ...INITIAL_DEVICE_STATE.mapCenter,
  checkinInstructions:
    'Green door beside the bakery. The key box is behind the drainpipe.',
  linenSettings: {
    beds: 2,
    bedType: 'Queen',
    towelsPerGuest: 2,
    extraNotes: 'Spare duvet in the hall cupboard.',
  },
} satisfies Omit<PropertyRow, 'id'>;

export type NewChecklistItem = Partial<ChecklistItemRow> &
  Pick<ChecklistItemRow, 'section' | 'text'>;

export interface NewProperty extends Partial<PropertyRow> {
  /** Null leaves the property without a secret. */
  secret?: Partial<SecretRow> | null;
  checklist?: NewChecklistItem[];
}

export async function createProperty(
  sql: SqlClient,
  { secret = {}, checklist = [], ...columns }: NewProperty = {},
): Promise<PropertyRow> {
  const property = await sql.insertRow<PropertyRow>('properties', {
    ...DEFAULT_PROPERTY,
    ...columns,
  });
  const propertyId = property.id;
  if (secret) {
    await sql.insertRow('property_secrets', {
      propertyId,
      ...DEFAULT_SECRET,
      ...secret,
    });
  }
  for (const [sortOrder, item] of checklist.entries()) {
    await sql.insertRow('checklist_items', { propertyId, sortOrder, ...item });
  }
  return property;
}
