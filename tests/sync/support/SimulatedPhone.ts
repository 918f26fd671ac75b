import { setTimeout } from 'node:timers/promises';
import type { Backend } from '../../../dev/backend/backend';
import { createDevice } from '../../../dev/standIns/device';
import { createDeviceStandIns } from '../../../dev/standIns/deviceStandIns';
import { createFakePushService } from '../../../dev/standIns/fakePushService';
import { createStorageStandIn } from '../../../dev/standIns/storage';
import type { PhotoKind, TransitionAction } from '../../../src/api/generated';
import { addTaskPhotos } from '../../../src/sync/photos/taskPhotos';
import { createRuntime, type Runtime } from '../../../src/sync/runtime';
import { type FaultProxy, startFaultProxy } from './faultProxy';
import { createDiskServices, type PhoneDisk } from './phoneDisk';

const WAIT_TIMEOUT_MS = 30_000;

export async function waitUntil(predicate: () => boolean | Promise<boolean>) {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (!(await predicate())) {
    if (performance.now() > deadline) {
      throw new Error(
        `predicate stayed false for ${WAIT_TIMEOUT_MS} ms: ${predicate}`,
      );
    }
    await setTimeout(5);
  }
}

/** The real runtime on in-memory device services, behind a network that can fail. */
export class SimulatedPhone {
  device = createDevice();
  readonly disk: PhoneDisk = { items: new Map(), files: new Map() };
  runtime!: Runtime;
  push = createFakePushService();
  private process = { isKilled: false };

  private constructor(
    private readonly backend: Backend,
    readonly network: FaultProxy,
  ) {}

  static async start(backend: Backend) {
    const phone = new SimulatedPhone(
      backend,
      await startFaultProxy(backend.apiUrl),
    );
    await phone.launch();
    return phone;
  }

  get session() {
    return this.runtime.state.getState().session!;
  }

  get status() {
    return this.runtime.state.getState().status;
  }

  get actions() {
    return this.session.queue.getState().actions;
  }

  get notices() {
    return this.session.queue.getState().notices;
  }

  async launch() {
    const process = { isKilled: false };
    this.process = process;
    this.push = createFakePushService();
    const diskServices = createDiskServices(this.disk, () => process.isKilled);
    this.runtime = createRuntime({
      ...createDeviceStandIns(this.device),
      ...diskServices,
      storage: createStorageStandIn(this.device, diskServices.storage),
      config: { apiUrl: this.network.getApiUrl(), version: 'test' },
      map: { PropertyMap: null },
      push: this.push,
      photoPicker: {
        pickPhotos: async () => ({
          status: 'picked',
          uris: ['file:///shot.jpg'],
        }),
      },
    });
    await this.runtime.start();
  }

  async kill() {
    this.process.isKilled = true;
    this.session?.stopSync();
    // The dead process keeps the old store, so it can no longer change the phone.
    this.device = createDevice(this.device.getState());
    await this.network.disconnectLaunch();
  }

  async restart() {
    await this.kill();
    await this.launch();
  }

  async stop() {
    await this.kill();
    await this.network.stop();
  }

  async signIn(email: string) {
    await this.runtime.requestCode(email);
    await this.runtime.verifyCode(this.backend.inbox.findSignInCode(email)!);
    await this.session.synchronize();
  }

  /** Returns once the requests that were running have ended. */
  async goOffline() {
    this.network.setFaults(() => 'drop_request');
    await this.session.synchronize();
    this.device.setState({ network: 'airplane' });
  }

  async goOnline() {
    this.network.setFaults(() => null);
    this.device.setState({ network: 'online' });
    await this.synchronize();
  }

  /** Syncs twice: a request that failed just before may start a backoff during the first. */
  async synchronize() {
    await this.session?.synchronize();
    await this.session?.synchronize();
  }

  findTask(taskId: string) {
    return this.session.tasks.getState().tasksById.get(taskId);
  }

  transitionTask(taskId: string, action: TransitionAction) {
    return this.session.commands.transitionTask(taskId, action);
  }

  /** Resolves the photo's id, or null when it was not added. */
  async addPhoto(taskId: string, kind: PhotoKind) {
    const earlierNames = new Set(this.disk.files.keys());
    const { addedCount } = await addTaskPhotos(
      this.session,
      this.findTask(taskId)!,
      kind,
      'camera',
    );
    const fileName = [...this.disk.files.keys()].find(
      name => !earlierNames.has(name),
    );
    return addedCount === 1 ? fileName!.split(/[_.]/)[1] : null;
  }

  /** Takes an assigned task to completed, and resolves the ids of its two photos. */
  async completeTask(taskId: string) {
    await this.transitionTask(taskId, 'accept');
    await this.transitionTask(taskId, 'start');
    const photoIds = [
      await this.addPhoto(taskId, 'before'),
      await this.addPhoto(taskId, 'after'),
    ];
    await this.transitionTask(taskId, 'complete');
    return photoIds;
  }
}
