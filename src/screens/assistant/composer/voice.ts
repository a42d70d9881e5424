import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { buzz } from '@/device/haptics';
import { onForegroundChange } from '@/device/presence';
import { type Recording, useRecorder } from '@/device/recorder';
import { LONGEST_RECORDING } from '@domain/assistant/request';
import { Refusal } from '@domain/refusal';

/** Anything shorter was a slip of the thumb. */
const SHORTEST_MS = 700;

/**
 * `held`: the button is down, and letting go sends. `cancelling`: it has been dragged away, and
 * letting go discards. `free`: started by a tap or a key. `stopped`: ready to be heard and sent.
 */
type Phase = 'idle' | 'held' | 'cancelling' | 'free' | 'stopped';

interface Options {
  onSend: (recording: Recording, clear: () => void) => void;
  onError: (error: unknown) => void;
}

export type Voice = ReturnType<typeof useVoice>;

export function useVoice({ onSend, onError }: Options) {
  const recorder = useRecorder();
  const isFocused = useIsFocused();
  const [state, setState] = useState<{ phase: Phase; isLive?: boolean; recording?: Recording }>({
    phase: 'idle',
  });
  const clear = () => setState({ phase: 'idle' });

  function fail(error: unknown) {
    clear();
    onError(error);
  }

  function start(phase: 'held' | 'free') {
    onError(undefined);
    setState({ phase });
    // Before the microphone opens, since iOS does not vibrate while it records.
    buzz();
    recorder
      .start()
      .then(() => setState((now) => ({ ...now, isLive: now.phase !== 'idle' })), fail);
  }

  async function stop() {
    const recording = await recorder.stop().catch(fail);
    if (!recording) return;
    if (recording.durationMs < SHORTEST_MS) return fail(new Refusal('voice_too_short'));
    setState({ phase: 'stopped', recording });
    return recording;
  }

  async function send() {
    const recording = state.recording ?? (await stop());
    if (recording) onSend(recording, clear);
  }

  function discard() {
    clear();
    recorder.stop().catch(onError);
  }

  const drag = (isAway: boolean) =>
    setState((now) =>
      now.phase === (isAway ? 'held' : 'cancelling')
        ? { ...now, phase: isAway ? 'cancelling' : 'held' }
        : now,
    );

  // What is cut short by the time limit, a call or another screen is kept, and never sent unasked.
  const interrupt = useEffectEvent(stop);
  useEffect(() => {
    if (!state.isLive) return;
    const timer = setTimeout(() => interrupt(), isFocused ? LONGEST_RECORDING : 0);
    const stopWatching = onForegroundChange((inForeground) => inForeground || interrupt());
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [state.isLive, isFocused]);

  return { ...state, listen: recorder.listen, start, drag, stop, send, discard };
}
