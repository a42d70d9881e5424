import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '@/components/kit';
import { discStyle } from '@/components/kit/Icon';
import { useT } from '@/locales';
import { theme } from '@/theme';
import type { Voice } from './voice';

const HOLD_AFTER_MS = 250;
const CANCEL_DISTANCE = 80;
/** A press ends only when the finger lifts, however far it has gone. */
const ANYWHERE = 2000;

const { colors } = theme;

const LOOKS = {
  record: { icon: 'mic-outline', fill: colors.primary, ink: colors.onPrimary },
  send: { icon: 'arrow-up', fill: colors.primary, ink: colors.onPrimary },
  held: { icon: 'mic', fill: colors.accent, ink: colors.heading },
  cancelling: { icon: 'trash-outline', fill: colors.bad, ink: colors.onPrimary },
} as const;

/**
 * Sends what is written, or else records: while it is held, or from one tap to the next, which is
 * the way for screen readers and keyboards. It is one button, so that a hold and the focus last.
 */
export function SendButton({ voice, onSend }: { voice: Voice; onSend?: () => void }) {
  const t = useT();
  const downAt = useRef(0);
  const { phase } = voice;
  const isHeld = phase === 'held' || phase === 'cancelling';
  const send = phase === 'idle' ? onSend : voice.send;
  const { icon, fill, ink } = LOOKS[isHeld ? phase : send ? 'send' : 'record'];

  return (
    <Pressable
      role="button"
      aria-label={t(send ? 'assistant.send' : 'assistant.voice.record')}
      delayLongPress={HOLD_AFTER_MS}
      pressRetentionOffset={send && !isHeld ? undefined : ANYWHERE}
      onPress={send ?? (() => voice.start('free'))}
      onLongPress={send ?? (() => voice.start('held'))}
      onPressIn={({ nativeEvent }) => (downAt.current = nativeEvent.pageX)}
      onPressMove={({ nativeEvent }) =>
        voice.drag(downAt.current - nativeEvent.pageX > CANCEL_DISTANCE)
      }
      onPressOut={isHeld ? { held: voice.send, cancelling: voice.discard }[phase] : undefined}
      style={({ pressed }) => [
        discStyle(theme.target + 2, fill),
        styles.button,
        isHeld ? styles.held : pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} size={24} color={ink} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { touchAction: 'none', userSelect: 'none' },
  pressed: { opacity: 0.6 },
  held: { transform: [{ scale: 1.2 }] },
});
