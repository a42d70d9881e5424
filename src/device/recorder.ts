import { Mutex } from 'async-mutex';
import {
  type RecordingOptions,
  RecordingPresets,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { Refusal } from '@domain/refusal';
import { stopPlaying } from './player';

export interface Recording {
  uri: string;
  name: string;
  durationMs: number;
}

const BITS_A_SECOND = 32_000;
const WEB_TYPE = 'audio/webm';
const QUIET_DB = -55;

/** Enough for speech. A minute is about 240 KB, which a weak signal can carry. */
const SPEECH: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: BITS_A_SECOND,
  isMeteringEnabled: true,
  web: { mimeType: WEB_TYPE, bitsPerSecond: BITS_A_SECOND },
};

// A Safari that cannot write WebM writes MPEG-4, as phones do.
const fileName = () =>
  Platform.OS === 'web' && MediaRecorder.isTypeSupported(WEB_TYPE) ? 'voice.webm' : 'voice.m4a';

// Android leaves the foreground to ask, even when it already has the answer.
const isAllowed = async () =>
  (await getRecordingPermissionsAsync()).granted ||
  (await requestRecordingPermissionsAsync()).granted;

const setRecordingMode = (allowsRecording: boolean) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

/** Calls take turns, so a stop that comes while the microphone is still opening closes it. */
export function useRecorder() {
  const recorder = useAudioRecorder(SPEECH);
  const controls = useMemo(() => {
    const turns = new Mutex();
    return {
      start: () =>
        turns.runExclusive(async () => {
          stopPlaying();
          if (!(await isAllowed())) throw new Refusal('microphone_denied');
          try {
            await setRecordingMode(true);
            // Without the options, iOS would record over the last file.
            if (!recorder.getStatus().canRecord) await recorder.prepareToRecordAsync(SPEECH);
            recorder.record();
          } catch {
            throw new Refusal('microphone_busy');
          }
        }),

      stop: () =>
        turns.runExclusive(async (): Promise<Recording | null> => {
          const { canRecord, durationMillis } = recorder.getStatus();
          if (!canRecord) return null;
          await recorder.stop();
          await setRecordingMode(false);
          const { uri } = recorder;
          return uri ? { uri, name: fileName(), durationMs: Math.round(durationMillis) } : null;
        }),

      /** `level` runs from 0 for silence to 1. */
      listen() {
        const { durationMillis, metering = QUIET_DB } = recorder.getStatus();
        return { durationMs: durationMillis, level: Math.max(0, 1 - metering / QUIET_DB) };
      },
    };
  }, [recorder]);

  // A browser would keep the microphone open. A phone has released its recorder by then, and throws.
  useEffect(() => () => void controls.stop().catch(() => {}), [controls]);
  return controls;
}
