import { PASSWORD } from '../../../dev/supabase/access';
import { near } from '../../support/places';
import { hardwareModules, locationOf, newHardware } from './hardware';
import { NETWORKS } from './network';
import { advance } from './time';

// Libraries with no state of ours in them, which every launch can share.
const SHARED = [
  '@supabase/supabase-js',
  '@tanstack/query-async-storage-persister',
  'async-mutex',

  'geolib',
  'react-native',
  'zod',
  '@/locales',
  '@domain/account',
  '@domain/geo',
  '@domain/refusal',
  '@domain/shifts',
  '@domain/time',
].map((name) => [name, jest.requireActual(name)]);

const { guardedFetch } = jest.requireActual('@/services/transport');

const running = new Set();
afterEach(() => running.forEach((phone) => phone.kill()));

/** A phone with the app's process but no screen, as when the system wakes it for a fix. */
export class Phone {
  hardware = newHardware();
  network = NETWORKS.online;
  /** The app dies after this many more calls to storage or the network. */
  callsLeft = Infinity;

  launch() {
    let isAlive = true;
    this.death = new Promise((resolve) => {
      this.kill = () => {
        isAlive = false;
        this.callsLeft = Infinity;
        void this.app?.supabase().auth.stopAutoRefresh();
        this.app = null;
        running.delete(this);
        resolve('killed');
      };
    });
    const gate = () => {
      if (isAlive && this.callsLeft-- <= 0) this.kill();
      return new Promise((resolve) => isAlive && resolve());
    };
    const overThisNetwork =
      (key) =>
      (...request) => {
        globalThis.fetch = (...sent) => gate().then(() => this.network(...sent));
        const reply = guardedFetch(key)(...request);
        globalThis.fetch = NETWORKS.online;
        return reply;
      };

    jest.isolateModules(() => {
      const modules = {
        ...hardwareModules(this.hardware, gate),
        '@/services/transport': { guardedFetch: overThisNetwork },
      };
      for (const [name, module] of [...SHARED, ...Object.entries(modules)])
        jest.doMock(name, () => module);
      const parts = [
        'db/store',
        'services/auth',
        'services/client',
        'sync/identity',
        'sync/ping-queue',
        'sync/queue',
        'sync/sync',
        'tracking/clock',
        'tracking/consent',
        'tracking/feed',
        'tracking/install',
        'tracking/reconcile',
        'tracking/sign-out',
      ];
      this.app = Object.assign({}, ...parts.map((part) => jest.requireActual(`@/${part}`)));
    });
    this.app.installTracking();
    running.add(this);
  }

  /** Runs something in the app, launching it if need be. Resolves to "killed" if it dies first. */
  run(work) {
    if (!this.app) this.launch();
    return Promise.race([work(this.app), this.death]);
  }

  sync = () => this.run((app) => app.sync());
  unsent = () => this.run((app) => app.unsentActions(this.member.userId));
  queuedPings = () => this.run((app) => app.countQueuedPings(this.member.userId));
  stored = (key) => JSON.parse(this.hardware.storage.get(key) ?? 'null');
  shift = () => this.stored(`shift/${this.member.userId}`);
  signOut = () => this.run((app) => app.signOut());

  /** What the app does each time it comes to the foreground. */
  openApp = () =>
    this.run(async (app) => {
      app.doubtFeed();
      await app.reconcileTracking();
      return app.sync();
    });

  signIn = (member) =>
    this.run(async (app) => {
      this.member = member;
      const userId = await app.signInWithPassword(member.email, PASSWORD);
      await app.rememberIdentity({ userId, email: member.email, creatingCompany: false });
      await app.sync();
    });

  agree() {
    this.hardware.permissions.background = 'granted';
    return this.run((app) => app.recordConsent(this.member.companyId, true));
  }

  clockIn = (request = {}) =>
    this.run(async (app) => {
      const fix = { ...near(), acc: 10, at: Date.now() };
      await app.clockIn({
        companyId: this.member.companyId,
        fix,
        project: null,
        plannedEnd: null,
        selfieUri: null,
        ...request,
      });
      await app.reconcileTracking();
    });

  clockOut = () => this.run((app) => app.clockOut(null).then(app.reconcileTracking));

  /** The system hands fixes to the background task. */
  wake = (...fixes) =>
    this.run(() => this.hardware.taskCallback({ data: { locations: fixes.map(locationOf) } }));

  /** Drives north, far enough at each fix to make it a ping. Resolves to their times. */
  async drive(fixes) {
    const times = [];
    for (let step = 0; step < fixes; step++) {
      advance(15_000);
      this.north = (this.north ?? 0) + 150;
      times.push(Date.now());
      await this.wake(near(this.north));
    }
    return times;
  }
}

/** A phone on which the member is signed in and has agreed to tracking. */
export async function phoneOf(member, network = NETWORKS.online) {
  const phone = Object.assign(new Phone(), { network });
  await phone.signIn(member);
  await phone.agree();
  await phone.sync();
  return phone;
}
