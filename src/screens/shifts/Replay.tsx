import { useEffect, useState } from 'react';
import { IconButton, Inline, Slider, Text } from '@/components/kit';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { SECOND } from '@domain/time';

const FRAME = 100;
const PLAY_TIME = 20 * SECOND;

interface Props {
  /** How far into the shift, from 0 to 1. */
  position: number;
  moment: number;
  onSeek: (position: number) => void;
}

export function Replay({ position, moment, onSeek }: Props) {
  const t = useT();
  const format = useFormat();
  const [wantsPlay, setWantsPlay] = useState(false);
  const isPlaying = wantsPlay && position < 1;

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setTimeout(() => onSeek(Math.min(1, position + FRAME / PLAY_TIME)), FRAME);
    return () => clearTimeout(timer);
  }, [isPlaying, position, onSeek]);

  function toggle() {
    if (position >= 1) onSeek(0);
    setWantsPlay(!isPlaying);
  }

  function seek(to: number) {
    setWantsPlay(false);
    onSeek(to);
  }

  return (
    <Inline>
      <IconButton
        look="primary"
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'shifts.pause' : 'shifts.play')}
        onPress={toggle}
      />
      <Slider
        label={t('shifts.moment')}
        value={position}
        valueText={format.time(moment)}
        onChange={seek}
      />
      <Text kind="label">{format.time(moment)}</Text>
    </Inline>
  );
}
