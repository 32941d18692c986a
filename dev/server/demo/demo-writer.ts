import { createHash, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Mutation } from '@site-inspection/domain/api/sync';
import type { Role } from '@site-inspection/domain/permissions';
import type { CreateFields, WritableTable } from '@site-inspection/domain/tables';
import type { ServerContext } from '@site-inspection/server/src/context';
import type { Rows } from '@site-inspection/server/src/database/rows';
import { storeUpload } from '@site-inspection/server/src/features/media/store-upload';
import { claimClientId } from '@site-inspection/server/src/features/sync/clients';
import { pushMutations } from '@site-inspection/server/src/features/sync/push';
import type { Member } from '@site-inspection/server/src/http/authentication';

/** Who makes a change, and when. */
export interface Edit {
  role: Role;
  time: number;
}

type Change = Omit<Mutation, 'mutation_id' | 'edited_at'>;

/** Writes as the demo's members, through the functions that serve a phone. Throws if the server rejects a write. */
export interface DemoWriter {
  members: Record<Role, Member>;
  pushChange: (edit: Edit, change: Change) => Promise<void>;
  /** Returns the record's id. */
  createRecord: <Table extends WritableTable>(
    edit: Edit,
    table: Table,
    fields: CreateFields<Table>,
    id?: string,
  ) => Promise<string>;
  uploadPhoto: (role: Role, photoId: string, jpeg: Buffer) => Promise<void>;
}

export function createDemoWriter(
  context: ServerContext,
  members: Record<Role, Member>,
  temporaryDirectory: string,
): DemoWriter {
  const clientIds = { owner: randomUUID(), manager: randomUUID(), editor: randomUUID(), viewer: randomUUID() };

  async function pushChange({ role, time }: Edit, change: Change): Promise<void> {
    const now = context.clock.getTime();
    const mutation = { ...change, mutation_id: randomUUID(), edited_at: time };
    const push = {
      workspace_id: members[role].workspaceId,
      client_id: clientIds[role],
      sent_at: now,
      mutations: [mutation],
    };
    await claimClientId(context.database, push.client_id, members[role].userId);
    await pushMutations(context, members[role], push, now);
    const rejection = await context
      .database<Rows['rejections']>('rejections')
      .where({ mutation_id: mutation.mutation_id })
      .first();
    if (rejection)
      throw new Error(
        `${change.operation} in ${change.table} was rejected with ${rejection.code}: ${rejection.message}`,
      );
  }

  return {
    members,
    pushChange,
    async createRecord(edit, table, fields, id = randomUUID()) {
      await pushChange(edit, { table, operation: 'create', record_id: id, fields });
      return id;
    },
    async uploadPhoto(role, photoId, jpeg) {
      const row = await context.database<Rows['photos']>('photos').where({ id: photoId }).first();
      if (!row) throw new Error(`photos has no row ${photoId}`);
      const file = {
        path: path.join(temporaryDirectory, photoId),
        sha256: createHash('sha256').update(jpeg).digest('hex'),
        byteCount: jpeg.length,
      };
      await writeFile(file.path, jpeg);
      await storeUpload(context, members[role], 'photos', row, file);
    },
  };
}
