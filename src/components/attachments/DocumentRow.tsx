import type { ReactNode } from 'react';
import { IconDisc, Row } from '@/components/kit';
import { grouped } from '@domain/amounts';
import type { FileFacts } from '@domain/attachments';

const KB = 1024;

const sizeText = (bytes: number) =>
  bytes < KB * KB ? `${Math.ceil(bytes / KB)} KB` : `${grouped((bytes / KB / KB).toFixed(1))} MB`;

interface Props {
  file: FileFacts;
  detail?: string;
  children?: ReactNode;
}

export function DocumentRow({ file: { name, sizeBytes }, detail, children }: Props) {
  return (
    <Row
      leading={<IconDisc name="document-text-outline" tone="neutral" />}
      title={name}
      detail={[sizeBytes !== undefined && sizeText(sizeBytes), detail]}
      trailing={children}
    />
  );
}
