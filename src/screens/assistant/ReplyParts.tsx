import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Inline, List, Row, Stack } from '@/components/kit';
import type { Message, Send, Turn } from '@/hooks/assistant';
import { theme } from '@/theme';
import type { Reply } from '@domain/assistant/reply';
import { DraftView } from './drafts/DraftView';
import { ReplyForm } from './ReplyForm';
import { ReplyTable } from './table/ReplyTable';

export interface ReplyProps {
  turn: Turn;
  isNewest: boolean;
  onSend: Send;
  onPick: (message: Message) => void;
}

/** Whatever a reply holds besides its words. */
export function ReplyParts({
  reply,
  turn,
  isNewest,
  onSend,
  onPick,
}: ReplyProps & { reply: Reply }) {
  const linkTo = useLinkTo();
  const { tables, choices = [], form, draft, link } = reply;
  // A form that was never touched folds away once the chat has moved on.
  const [isFilling = isNewest && !draft, setFilling] = useState<boolean>();
  const fill = () => setFilling(true);

  return (
    <>
      {tables?.map((table, index) => (
        <ReplyTable key={index} table={table} />
      ))}
      {(choices.length > 0 || form || draft) && (
        <Stack gap={1} style={{ maxWidth: theme.widths.form }}>
          {choices.length > 0 && (
            <List>
              {choices.map(({ label, call }, index) => (
                <Row key={index} title={label} onPress={() => onPick({ text: label, call })} />
              ))}
            </List>
          )}
          {form && isFilling ? (
            <ReplyForm
              form={form}
              onSend={onSend}
              onEdit={fill}
              onClose={() => setFilling(false)}
            />
          ) : draft ? (
            <DraftView draft={draft} turn={turn} onChange={form && fill} />
          ) : (
            form && (
              <Inline>
                <Button
                  compact
                  look="outline"
                  icon="create-outline"
                  label={form.title}
                  onPress={fill}
                />
              </Inline>
            )
          )}
        </Stack>
      )}
      {link && (
        <Stack style={{ alignItems: 'flex-start' }}>
          <Button
            compact
            look="outline"
            icon="arrow-forward"
            label={link.label}
            onPress={() => linkTo(link.path)}
          />
        </Stack>
      )}
    </>
  );
}
