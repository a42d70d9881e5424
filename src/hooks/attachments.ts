import { keepPreviousData } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { useMember } from '@/context/MemberProvider';
import { catchUp } from '@/context/upkeep';
import { keptFileUri } from '@/device/files';
import { removeAttachment } from '@/services/attachments';
import { signedLink } from '@/services/files';
import { type Attaching, queueAttachments } from '@/sync/attachments';
import { storedName } from '@/sync/kinds/attachment';
import { queuedOfKind } from '@/sync/queue';
import { uploadStatus } from '@/sync/upload';
import type { Attachment, PickedFile } from '@domain/attachments';
import { useUserId } from './clock';
import { useRead, useWrite } from './data';
import { useUntilRead } from './handover';
import { useUnsent } from './outbox';

export interface QueuedFile extends PickedFile {
  parentId: string;
  refusal?: string;
}

export type ShownFile = Attachment | QueuedFile;

/** Queues files for a parent that the server has, or together with one that is queued itself. */
export function useAttach() {
  const userId = useUserId();
  const { company } = useMember();
  return async (attaching: Attaching) => {
    await queueAttachments(userId, company.id, attaching);
    void catchUp();
  };
}

async function readQueuedFiles(userId: string): Promise<QueuedFile[]> {
  return Promise.all(
    (await queuedOfKind(userId, 'attachment')).map(async ({ item: { payload, refusal } }) => ({
      ...payload,
      refusal,
      parentId: payload.parent.id,
      uri: await keptFileUri(storedName(payload)),
    })),
  );
}

/** A parent's files: those still on this phone, then those on the server. */
export function useFilesOf(parentId: string, stored: Attachment[]): ShownFile[] {
  const userId = useUserId();
  const outbox = useUnsent().map(({ id, refusal }) => [id, refusal]);
  const { data = [] } = useRead(['queued-files', outbox], () => readQueuedFiles(userId), {
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { fleeting: true },
  });
  const queued = useUntilRead(data.filter((file) => file.parentId === parentId));
  return [...queued.filter((file) => !stored.some(({ id }) => id === file.id)), ...stored];
}

/** From 0 to 1 while the file is going up. */
export const useUploadShare = (fileId: string) =>
  useStore(uploadStatus, ({ id, share }) => (id === fileId ? share : undefined));

export const useRemoveAttachment = () => useWrite((file: Attachment) => removeAttachment(file));

export const openDocument = async ({ path, name }: Attachment) =>
  Linking.openURL(await signedLink(path, name));
