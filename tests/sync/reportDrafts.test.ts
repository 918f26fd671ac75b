import { setUpBackend } from './support/fixture';

const FIELDS = {
  category: 'other',
  description: 'The tap drips',
  urgent: false,
};

const createFixture = setUpBackend();

afterEach(() => jest.restoreAllMocks());

it('keeps a report draft across a restart', async () => {
  const { phone, task } = await createFixture({ status: 'accepted' });
  await phone.session.drafts.saveFields(task.id, {
    description: 'The tap drips',
  });

  await phone.restart();

  expect(phone.session.drafts.getState()[task.id].description).toBe(
    'The tap drips',
  );
});

it('does not offer a draft again when the app died just after queueing it', async () => {
  const { phone, task, worker } = await createFixture({ status: 'accepted' });
  const draftsKey = `nitida/${worker.id}/reportDrafts`;
  await phone.goOffline();
  await phone.session.drafts.saveFields(task.id, FIELDS);
  const storedDrafts = phone.disk.items.get(draftsKey);
  await phone.session.drafts.submitReport(task.id, 'Loft', FIELDS);
  phone.disk.items.set(draftsKey, storedDrafts);

  await phone.restart();

  expect(phone.session.drafts.getState()).toEqual({});
});

describe('a report whose draft could not be removed', () => {
  async function submitReport() {
    const fixture = await createFixture({ status: 'accepted' });
    const { phone, task } = fixture;
    const unsubscribe = phone.session.queue.subscribe(() => {
      phone.disk.failingKeyPattern = /reportDrafts/;
    });
    const [result] = await Promise.allSettled([
      phone.session.drafts.submitReport(task.id, 'Loft', FIELDS),
    ]);
    unsubscribe();
    phone.disk.failingKeyPattern = undefined;
    await phone.synchronize();
    return { ...fixture, result };
  }

  it('counts as submitted', async () => {
    const { result } = await submitReport();

    expect(result.status).toBe('fulfilled');
  });

  it('does not share its id with the next report', async () => {
    const { phone, task, readEvents } = await submitReport();

    await phone.session.drafts.submitReport(task.id, 'Loft', {
      ...FIELDS,
      description: 'A lamp is broken',
    });
    await phone.synchronize();

    expect(await readEvents()).toEqual(['report', 'report']);
  });
});

it.each([
  [29, 1],
  [31, 0],
])(
  '%d days after its task left the list, keeps %d draft',
  async (dayCount, expectedCount) => {
    const { phone, task, backOffice } = await createFixture({
      status: 'accepted',
    });
    await phone.session.drafts.addPhotos(task.id, 'camera');
    await backOffice.cancelTask(task.id);
    await phone.synchronize();
    await phone.goOffline();
    jest
      .spyOn(Date, 'now')
      .mockReturnValue(Date.now() + dayCount * 24 * 3_600_000);

    await phone.restart();

    expect(Object.keys(phone.session.drafts.getState())).toHaveLength(
      expectedCount,
    );
  },
);
