import { sendClockIn, sendClockOut } from '@/services/clock';
import { uploadFile } from '@/services/files';
import { sendConsent, sendPings, sendTrackingChange } from '@/services/tracking';
import { bytesToUpload } from '../upload';
import { queuedKind } from './kind';

export const clockKinds = {
  clockIn: queuedKind({ lane: 'clock', role: 'action', send: sendClockIn }),
  clockOut: queuedKind({ lane: 'clock', role: 'action', send: sendClockOut }),
  pings: queuedKind({ lane: 'clock', role: 'upkeep', send: sendPings }),
  trackingChange: queuedKind({ lane: 'clock', role: 'upkeep', send: sendTrackingChange }),
  consent: queuedKind({ lane: 'clock', role: 'upkeep', send: sendConsent }),
  selfie: queuedKind<{ file: string; path: string }>({
    role: 'part',
    file: ({ file }) => file,
    send: async ({ file, path }) => uploadFile(path, await bytesToUpload(file)),
  }),
};
