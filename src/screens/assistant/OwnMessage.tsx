import { StyleSheet } from 'react-native';
import { DocumentRow } from '@/components/attachments/DocumentRow';
import { StoredDocument } from '@/components/attachments/Gallery';
import { Card, Inline, Stack, Text } from '@/components/kit';
import { linkToFile, type Turn } from '@/hooks/assistant';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { Bubble } from './Bubble';
import { VoiceNote } from './VoiceNote';

export function OwnMessage({ turn: { at, text, file, recordingMs } }: { turn: Turn }) {
  const t = useT();
  const format = useFormat();
  const voice = file?.kind === 'recording' ? file : undefined;
  const words = text || (file ? undefined : t('assistant.fileNotArrived'));

  return (
    <Stack gap={0.5}>
      {file && !voice && (
        <Card style={styles.document}>
          {'path' in file ? (
            <Inline>
              <StoredDocument file={file} />
            </Inline>
          ) : (
            <DocumentRow file={file} />
          )}
        </Card>
      )}
      {(voice ?? words) && (
        <Bubble own>
          {voice && (
            <VoiceNote
              onBlack
              id={voice.id}
              durationMs={recordingMs ?? 0}
              locate={() => linkToFile(voice)}
            />
          )}
          {words && (
            <Text selectable color="onPrimary">
              {words}
            </Text>
          )}
        </Bubble>
      )}
      <Text kind="caption" style={styles.time}>
        {format.time(at)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  document: {
    alignSelf: 'flex-end',
    width: '88%',
    maxWidth: theme.widths.panel,
    paddingVertical: 0,
  },
  time: { alignSelf: 'flex-end', paddingRight: theme.space(0.5) },
});
