import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, Inline, Notice, Stack, Text } from '@/components/kit';
import type { Turn } from '@/hooks/assistant';
import { useUploadShare } from '@/hooks/attachments';
import { describeError, useT } from '@/locales';
import { theme } from '@/theme';
import { Refusal } from '@domain/refusal';
import { Bubble } from './Bubble';
import { OwnMessage } from './OwnMessage';
import { ReplyParts, type ReplyProps } from './ReplyParts';

function Waiting({ fileId = '' }: { fileId?: string }) {
  const t = useT();
  const share = useUploadShare(fileId) ?? 1;
  return (
    <Inline gap={1}>
      <ActivityIndicator aria-hidden color={theme.colors.hint} />
      <Text color="hint">
        {share < 1
          ? t('assistant.uploading', { percent: Math.floor(share * 100) })
          : t('assistant.waiting')}
      </Text>
    </Inline>
  );
}

function Unanswered({ error, onRetry }: { error: Turn['error']; onRetry: () => void }) {
  const t = useT();
  return (
    <Stack gap={1} style={styles.unanswered}>
      <Notice
        tone="bad"
        text={error instanceof Refusal ? describeError(t, error) : t('assistant.unavailable')}
      />
      <Inline>
        <Button compact look="outline" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </Inline>
    </Stack>
  );
}

export function TurnView({ onRetry, ...props }: ReplyProps & { onRetry: () => void }) {
  const { reply, file, isWaiting, error } = props.turn;
  return (
    <Stack gap={1} style={styles.turn}>
      <OwnMessage turn={props.turn} />
      {reply || isWaiting ? (
        <View role="status">
          <Bubble>
            {reply ? (
              <Text selectable color="heading">
                {reply.text}
              </Text>
            ) : (
              <Waiting fileId={file?.id} />
            )}
          </Bubble>
        </View>
      ) : (
        <Unanswered error={error} onRetry={onRetry} />
      )}
      {reply && <ReplyParts {...props} reply={reply} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  turn: { paddingTop: theme.space(0.5), paddingBottom: theme.space(1.5) },
  unanswered: { maxWidth: theme.widths.panel },
});
