// A stand-in for expo-audio. It refuses what Android or iOS would refuse.
import { randomUUID } from 'node:crypto';

export const SPEECH = Buffer.from('ftypM4A sisa kasbon saya');

/** `phone.spokenMs` is how long a recording comes out, and `phone.speaker` what is playing. */
export function audio(phone) {
  let mode = {};
  const isAllowed = () => phone.permissions.microphone === 'granted';

  const recorder = {
    getStatus: () => ({
      canRecord: Boolean(phone.microphone),
      durationMillis: phone.microphone === 'recording' ? (phone.spokenMs ?? 3000) : 0,
    }),
    async prepareToRecordAsync() {
      if (phone.microphone || !isAllowed()) throw new Error('The recorder cannot be prepared');
      phone.microphone = 'prepared';
      recorder.uri = `cache/${randomUUID()}.m4a`;
    },
    record() {
      if (!mode.allowsRecording) throw new Error('The audio mode does not allow recording');
      phone.microphone = 'recording';
    },
    async stop() {
      phone.microphone = null;
      phone.files.set(recorder.uri, new Uint8Array(SPEECH).buffer);
    },
  };

  function createAudioPlayer(uri) {
    const speaker = { uri };
    return {
      addListener(_, report) {
        speaker.report = report;
        return { remove() {} };
      },
      play: () => void (phone.speaker = speaker),
      pause() {},
      remove() {},
      release: () => void (phone.speaker = null),
    };
  }

  return {
    RecordingPresets: {},
    useAudioRecorder: () => recorder,
    createAudioPlayer,
    setAudioModeAsync: async (next) => void (mode = next),
    getRecordingPermissionsAsync: async () => ({ granted: isAllowed() }),
    async requestRecordingPermissionsAsync() {
      phone.permissions.microphone = await phone.answer;
      return { granted: isAllowed() };
    },
  };
}
