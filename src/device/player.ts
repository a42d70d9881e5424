import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createStore } from 'zustand/vanilla';
import { Refusal } from '@domain/refusal';
import { SECOND } from '@domain/time';

interface Playback {
  id?: string;
  positionMs: number;
  stop?: () => void;
}

/** The one recording that is playing. A player for each would use up a cheap phone's decoders. */
export const playback = createStore<Playback>(() => ({ positionMs: 0 }));

/** Stops the named recording, or whichever is playing. */
export function stopPlaying(only?: string) {
  const { id, stop } = playback.getState();
  if (!only || only === id) stop?.();
}

/** Resolves when the recording ends or is stopped. */
export async function play(id: string, uri: string) {
  await setAudioModeAsync({ playsInSilentMode: true });
  stopPlaying();
  const player = createAudioPlayer(uri, { updateInterval: 100 });

  return new Promise<void>((resolve, reject) => {
    function end(failure?: Refusal) {
      updates.remove();
      player.pause();
      player.remove();
      player.release();
      playback.setState({ positionMs: 0 }, true);
      if (failure) reject(failure);
      else resolve();
    }

    const updates = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) end(new Refusal('voice_unplayable'));
      else if (status.didJustFinish) end();
      else playback.setState({ positionMs: status.currentTime * SECOND });
    });
    playback.setState({ id, stop: () => end() });
    player.play();
  });
}
