import { addAttachment, type NewAttachment } from '@/services/attachments';
import { uploadFile } from '@/services/files';
import { extensionOf, type FileFacts } from '@domain/attachments';
import { bytesToUpload, uploadStatus } from '../upload';
import { queuedKind } from './kind';

/** Not the user's own name for it, since Storage takes only ASCII. */
export const storedName = ({ id, name }: FileFacts) => `${id}.${extensionOf(name)}`;

export async function sendAttachment(file: NewAttachment) {
  const bytes = await bytesToUpload(storedName(file));
  await addAttachment(file, bytes.byteLength);
  await uploadFile(`${file.companyId}/${file.parent.id}/${storedName(file)}`, bytes, (share) =>
    uploadStatus.setState({ id: file.id, share }),
  ).catch((error) => {
    uploadStatus.setState({ id: undefined });
    throw error;
  });
}

export const attachment = queuedKind<NewAttachment>({
  role: 'part',
  file: storedName,
  send: sendAttachment,
});
