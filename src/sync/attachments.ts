import { readClock } from '@/db/clock';
import { transact } from '@/db/store';
import { deleteKeptFile, keepFile } from '@/device/files';
import type { AttachmentParent, PickedFile } from '@domain/attachments';
import { Refusal } from '@domain/refusal';
import type { Queued } from './kinds';
import { storedName } from './kinds/attachment';
import { enqueue, enqueueOrReplace } from './queue';

export interface Attaching {
  parent: AttachmentParent;
  files: PickedFile[];
  /** Makes the parent's own item, if that is queued too. The files then wait for it. */
  after?: (at: number) => Queued;
}

/** Stores all of it or none of it. Nothing here waits for the network. */
export async function queueAttachments(
  userId: string,
  companyId: string,
  { parent, files, after }: Attaching,
) {
  try {
    for (const file of files) {
      await keepFile(storedName(file), file.uri).catch(() =>
        Promise.reject(new Refusal('file_not_kept')),
      );
    }
    await transact(async (tx) => {
      const at = (await readClock(tx)).now;
      const first = after?.(at);
      if (first) await enqueueOrReplace(tx, userId, first);
      for (const { id, kind, name, sizeBytes } of files) {
        const payload = { id, kind, name, sizeBytes, companyId, parent };
        await enqueue(tx, userId, { kind: 'attachment', id, at, after: first?.id, payload });
      }
    });
  } catch (error) {
    await Promise.all(files.map((file) => deleteKeptFile(storedName(file))));
    throw error;
  }
}
