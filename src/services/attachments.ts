import {
  type Attachment,
  type AttachmentParent,
  extensionOf,
  type FileFacts,
} from '@domain/attachments';
import { rpc, saved } from './call';
import { removeFile } from './files';

export interface NewAttachment extends FileFacts {
  companyId: string;
  parent: AttachmentParent;
}

export const addAttachment = ({ id, companyId, parent, name }: NewAttachment, sizeBytes: number) =>
  rpc(
    'add_attachment',
    {
      p_id: id,
      p_company: companyId,
      p_parent_type: parent.type,
      p_parent: parent.id,
      p_name: name,
      p_extension: extensionOf(name),
      p_size: sizeBytes,
    },
    saved,
  );

export async function removeAttachment({ id, path }: Attachment) {
  await removeFile(path);
  await rpc('remove_attachment', { p_id: id }, saved);
}
