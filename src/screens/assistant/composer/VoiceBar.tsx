import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill, IconButton, Inline, Text } from '@/components/kit';
import { discStyle } from '@/components/kit/Icon';
import { inputStyles } from '@/components/kit/Input';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { VoiceNote } from '../VoiceNote';
import type { Voice } from './voice';

const BARS = 16;
const BAR_MS = 120;

/** The running time, and the last moments' loudness, which shows that the microphone hears. */
function Meter({ listen, withBars }: Pick<Voice, 'listen'> & { withBars?: boolean }) {
  const t = useT();
  const format = useFormat();
  const [heard, setHeard] = useState({ durationMs: 0, levels: Array<number>(BARS).fill(0) });
  useEffect(() => {
    const timer = setInterval(() => {
      const { durationMs, level } = listen();
      setHeard(({ levels }) => ({ durationMs, levels: [...levels.slice(1), level] }));
    }, BAR_MS);
    return () => clearInterval(timer);
  }, [listen]);

  return (
    <Inline gap={1} accessible role="timer" aria-label={t('assistant.voice.recording')}>
      <View style={discStyle(10, theme.colors[heard.durationMs > 0 ? 'bad' : 'border'])} />
      <Text kind="label">{format.playTime(heard.durationMs)}</Text>
      {withBars && (
        <View style={styles.bars}>
          {heard.levels.map((level, index) => (
            <View key={index} style={[styles.level, { height: 3 + level * 21 }]} />
          ))}
        </View>
      )}
    </Inline>
  );
}

/** Stands in for the text box while there is a recording. */
export function VoiceBar({ voice }: { voice: Voice }) {
  const t = useT();
  const { phase, recording, listen } = voice;
  const box = [inputStyles.box, inputStyles.round, styles.bar];

  if (phase === 'held' || phase === 'cancelling') {
    return (
      <Inline style={[box, styles.endsInText]}>
        <Meter listen={listen} />
        <Text kind="hint" color={phase === 'held' ? 'hint' : 'bad'} style={styles.hint}>
          {t(`assistant.voice.${phase}`)}
        </Text>
      </Inline>
    );
  }
  return (
    <Inline gap={0} style={[box, styles.startsWithButton, recording && styles.endsInText]}>
      <IconButton
        look="plain"
        icon="trash-outline"
        label={t('assistant.voice.discard')}
        onPress={voice.discard}
      />
      {recording ? (
        <VoiceNote
          id={recording.uri}
          durationMs={recording.durationMs}
          locate={async () => recording.uri}
        />
      ) : (
        <>
          <Fill>
            <Meter withBars listen={listen} />
          </Fill>
          <IconButton
            look="plain"
            icon="stop"
            label={t('assistant.voice.stop')}
            onPress={voice.stop}
          />
        </>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: theme.target + 2, userSelect: 'none' },
  startsWithButton: { paddingLeft: 0 },
  endsInText: { paddingRight: theme.space(2) },
  hint: { flexGrow: 1, textAlign: 'right' },
  bars: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 3, overflow: 'hidden' },
  level: { width: 3, borderRadius: 2, backgroundColor: theme.colors.primary },
});
