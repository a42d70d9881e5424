import { Gallery, PickButtons } from '@/components/attachments';
import { Card, Text } from '@/components/kit';
import { useAttach, useFilesOf } from '@/hooks/attachments';
import type { Leave } from '@/hooks/leave';
import { useT } from '@/locales';

/** Files can still be added, since a doctor's note often comes days after the request. */
export function LeaveFiles({ leave: { id, status, mayCancel, files: stored } }: { leave: Leave }) {
  const t = useT();
  const attach = useAttach();
  const files = useFilesOf(id, stored);
  const isMineAndWaiting = status === 'requested' && mayCancel;
  const takesMore = isMineAndWaiting || status === 'approved';
  if (files.length === 0 && !takesMore) return null;

  return (
    <Card gap={1.5}>
      <Text kind="strong" role="heading" aria-level={2}>
        {t(files.length > 0 ? 'attachments.title' : 'leave.noAttachment')}
      </Text>
      <Gallery files={files} />
      {takesMore && (
        <PickButtons
          sources={['camera', 'gallery', 'document']}
          onPick={async (picking) =>
            attach({ parent: { type: 'leave', id }, files: await picking })
          }
        />
      )}
    </Card>
  );
}
