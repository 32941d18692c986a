import { markupUpdateSchema } from '@site-inspection/domain/records/markup';
import type { Photo } from '@site-inspection/domain/records/photo';
import pLimit from 'p-limit';
import { decodeJsonBody } from '../../api/http-errors';
import { getCacheDirectoryUri } from '../../sync/media-paths';
import type { WorkspaceClient } from '../../sync/workspace-client';
import { EMPTY_EDIT, hasChanges, type MarkupEdit } from './markup-edit';

export interface DraftFile {
  /** Returns EMPTY_EDIT if there is no draft, or only a partly written one. */
  readDraft: () => Promise<MarkupEdit>;
  /** An edit without changes deletes the draft. */
  writeDraft: (edit: MarkupEdit) => Promise<void>;
}

/** Keeps an unsaved drawing across the end of the process. It is beside the renditions, so it is deleted with the photo. */
export function openDraftFile(client: WorkspaceClient, photo: Photo): DraftFile {
  const { files } = client.services;
  const uri = `${getCacheDirectoryUri(client, photo)}markup-draft.json`;
  const runExclusive = pLimit(1);
  return {
    async readDraft() {
      if ((await files.getByteCount(uri)) === null) return EMPTY_EDIT;
      const text = new TextDecoder().decode(await files.readBytes(uri));
      return markupUpdateSchema.safeParse(decodeJsonBody(text)).data ?? EMPTY_EDIT;
    },
    writeDraft: (edit) =>
      runExclusive(() =>
        hasChanges(edit)
          ? files.writeBytes(uri, new TextEncoder().encode(JSON.stringify(edit)))
          : files.deleteFile(uri),
      ),
  };
}
