import { useRef, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { DocumentRow } from '@/components/attachments/DocumentRow';
import { Card, Fill, IconButton, Inline, Notice } from '@/components/kit';
import { useUnloadWarning } from '@/components/kit/unload';
import { newId } from '@/device/ids';
import { pickFrom } from '@/device/pickers';
import { canOpenSystemSettings, openSystemSettings } from '@/device/system-settings';
import type { Message, Send } from '@/hooks/assistant';
import { describeError, useT } from '@/locales';
import { theme } from '@/theme';
import { READABLE_FILES } from '@domain/assistant/request';
import type { PickedFile } from '@domain/attachments';
import { optionalText } from '@domain/fields';
import { Refusal } from '@domain/refusal';
import { MessageInput } from './MessageInput';
import { SendButton } from './SendButton';
import { useVoice } from './voice';
import { VoiceBar } from './VoiceBar';

function Problem({ error }: { error: unknown }) {
  const t = useT();
  const isInSettings =
    canOpenSystemSettings && error instanceof Refusal && error.code === 'microphone_denied';
  return (
    <Notice
      tone="bad"
      text={describeError(t, error)}
      onPress={isInSettings ? () => void openSystemSettings() : undefined}
    />
  );
}

export function Composer({ onSend }: { onSend: Send }) {
  const t = useT();
  const [text, setText] = useState('');
  const [file, setFile] = useState<PickedFile>();
  const [error, setError] = useState<unknown>();
  const isSending = useRef(false);
  const hasMessage = text.trim() !== '' || file !== undefined;

  async function send(message: Message, clear: () => void) {
    if (isSending.current) return;
    isSending.current = true;
    setError(undefined);
    await onSend(message).then(clear, setError);
    isSending.current = false;
  }

  const voice = useVoice({
    onError: setError,
    onSend: ({ durationMs, ...recorded }, clear) =>
      send(
        {
          text: '',
          recordingMs: durationMs,
          file: { ...recorded, id: newId(), kind: 'recording' },
        },
        clear,
      ),
  });
  useUnloadWarning(hasMessage || voice.phase !== 'idle');

  function sendWritten() {
    if (!hasMessage) return;
    const written = optionalText.safeParse(text);
    if (!written.success) return setError(new Refusal('message_too_long'));
    // A phone has no room for both its keyboard and the reply.
    if (Platform.OS !== 'web') Keyboard.dismiss();
    void send({ text: written.data, file }, () => {
      setText('');
      setFile(undefined);
    });
  }

  function attach() {
    setError(undefined);
    pickFrom
      .document(READABLE_FILES, new Refusal('file_not_readable'))
      .then(([picked]) => picked && setFile(picked), setError);
  }

  function type(typed: string) {
    setError(undefined);
    setText(typed);
  }

  return (
    <>
      {error !== undefined && <Problem error={error} />}
      {file && (
        <Card style={styles.file}>
          <DocumentRow file={file}>
            <IconButton
              look="plain"
              icon="close"
              label={t('attachments.remove', { name: file.name })}
              onPress={() => setFile(undefined)}
            />
          </DocumentRow>
        </Card>
      )}
      <Inline gap={1} style={styles.line}>
        <Fill>
          {voice.phase === 'idle' ? (
            <MessageInput text={text} onType={type} onSend={sendWritten} onAttach={attach} />
          ) : (
            <VoiceBar voice={voice} />
          )}
        </Fill>
        <SendButton voice={voice} onSend={hasMessage ? sendWritten : undefined} />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end' },
  file: { paddingVertical: 0, paddingRight: theme.space(0.5) },
});
