import { randomUUID } from 'node:crypto';
import type { Property, Task, Worker } from '../../src/api/generated';

const HOUR_MS = 3_600_000;

export const WORKER: Worker = {
  id: '7b1f0c52-6f0e-4a53-9d3b-2f4f1f6a8c10',
  displayName: 'Inês Carvalho',
  email: 'ines@example.com',
  locale: 'en',
};

type TaskOverrides = Partial<Omit<Task, 'property'>> & {
  property?: Partial<Property>;
};

/** An assigned task whose window opens now, so it is in Today at any hour. */
export function createTask(overrides: TaskOverrides = {}): Task {
  const now = new Date().toISOString();
  const status = overrides.status ?? 'assigned';
  const property: Property = {
    id: randomUUID(),
    name: 'Alfama River Loft',
    addressLine: 'Rua dos Remédios 84',
    city: 'Lisboa',
    postcode: '1100-449',
    country: 'PT',
    lat: 38.7117,
    lng: -9.1268,
    checkinInstructions: null,
    linenSettings: null,
    ...overrides.property,
  };
  return {
    id: randomUUID(),
    propertyId: property.id,
    workerId: WORKER.id,
    status,
    windowStart: now,
    windowEnd: new Date(Date.now() + 3 * HOUR_MS).toISOString(),
    notes: null,
    assignedAt: now,
    acceptedAt: status === 'assigned' ? null : now,
    startedAt: ['in_progress', 'completed'].includes(status) ? now : null,
    completedAt: status === 'completed' ? now : null,
    updatedAt: now,
    nextArrivalAt: null,
    guestCount: null,
    photos: [],
    checklist: [],
    reports: [],
    ...overrides,
    property,
  };
}
