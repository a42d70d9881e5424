import { useState } from 'react';
import { Attachments } from '@/components/attachments';
import {
  Avatar,
  Badge,
  Card,
  ConfirmSheet,
  Fill,
  IconButton,
  Inline,
  Notice,
  Text,
} from '@/components/kit';
import { useOpen } from '@/hooks/navigation';
import { type ShownNote, useDeleteNote, useMayTakeDown } from '@/hooks/notes';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';

export function NoteCard({ note }: { note: ShownNote }) {
  const t = useT();
  const format = useFormat();
  const open = useOpen();
  const remove = useDeleteNote();
  const mayDelete = useMayTakeDown()(note) && !note.unsent;
  const [isAsking, setAsking] = useState(false);
  const { by, reportDate } = note;
  const kind = reportDate ? 'report' : 'note';

  return (
    <Card gap={1.5}>
      <Inline>
        <Avatar name={by.name} />
        <Fill>
          <Text kind="strong">{by.name}</Text>
          <Text kind="hint">
            {reportDate ? format.fullDay(reportDate) : format.dateTime(note.at)}
          </Text>
        </Fill>
        {note.unsent === 'waiting' && <Badge tone="warning" label={t('outbox.waiting')} />}
        {mayDelete && (
          <IconButton
            look="plain"
            icon="trash-outline"
            label={t(`projects.${kind}.delete`)}
            onPress={() => setAsking(true)}
          />
        )}
      </Inline>
      {note.text !== '' && <Text selectable>{note.text}</Text>}
      <Attachments parentId={note.id} stored={note.files} />
      {note.unsent === 'refused' && (
        <Notice tone="bad" text={t('projects.note.refused')} onPress={() => open('outbox')} />
      )}
      {isAsking && (
        <ConfirmSheet
          title={`${t(`projects.${kind}.delete`)}?`}
          text={t('projects.note.deleteHelp')}
          action={{ label: t('attachments.confirmDelete'), onPress: () => remove(note) }}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
