import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { Bar, Fill, IconButton, Inline, Text, toast } from '@/components/kit';
import { play, playback, stopPlaying } from '@/device/player';
import { describeError, useT } from '@/locales';
import { useFormat } from '@/locales/format';

interface Props {
  id: string;
  durationMs: number;
  /** Asked at each play, since a link to the bucket expires. */
  locate: () => Promise<string>;
  onBlack?: boolean;
}

export function VoiceNote({ id, durationMs, locate, onBlack }: Props) {
  const t = useT();
  const format = useFormat();
  const positionMs = useStore(playback, (now) => (now.id === id ? now.positionMs : undefined));
  const isPlaying = positionMs !== undefined;
  useFocusEffect(useCallback(() => () => stopPlaying(id), [id]));

  async function start() {
    play(id, await locate()).catch((error) => toast(describeError(t, error), 'error'));
  }

  return (
    <Inline style={onBlack ? { width: 220, maxWidth: '100%' } : { flex: 1 }}>
      <IconButton
        look={onBlack ? 'accent' : 'plain'}
        icon={isPlaying ? 'stop' : 'play'}
        label={t(isPlaying ? 'assistant.voice.stopPlaying' : 'assistant.voice.play')}
        onPress={isPlaying ? () => stopPlaying() : start}
      />
      <Fill>
        <Bar share={(positionMs ?? 0) / durationMs} color="accent" />
      </Fill>
      <Text kind="label" color={onBlack ? 'onPrimary' : 'heading'}>
        {format.playTime(positionMs ?? durationMs)}
      </Text>
    </Inline>
  );
}
