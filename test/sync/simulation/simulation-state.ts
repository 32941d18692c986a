import type { TestPhone } from '../../support/phone-runtime';
import type { TcpProxy } from '../../support/tcp-proxy';
import type { TestServer } from '../../support/test-server';
import type { TestMember } from '../../support/test-users';
import type { Random } from './random';

/** Phones connect through `proxy`, so that a restart can replace `server`. Seeds share one deployment. */
export interface Deployment {
  server: TestServer;
  proxy: TcpProxy;
}

/** Something that a user made, which the final check accounts for. */
export interface Work {
  table: 'photos' | 'reports' | 'issues' | 'comments' | 'measurements';
  id: string;
  /** A unique text in the record. It also identifies a copy of the record under another id. */
  marker: string;
  /** Deleting one of these records on the same phone deletes the work. */
  parentIds: string[];
}

export interface SimulatedPhone extends TestPhone {
  member: TestMember;
  work: Work[];
  /** The records that this phone's user deleted. */
  deletedIds: Set<string>;
  /** A copy of the phone's storage, and the length of `work` when it was made. */
  backup: { directory: string; workCount: number } | null;
}

export interface Simulation {
  deployment: Deployment;
  random: Random;
  /** Separate from `random`, so that the timing of requests does not change the sequence of actions. */
  transportRandom: Random;
  hasFaults: boolean;
  phones: SimulatedPhone[];
  /** Each settles when its request has ended on the server. */
  requests: Promise<unknown>[];
}
