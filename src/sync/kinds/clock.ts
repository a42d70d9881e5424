import { sendClockIn, sendClockOut } from '@/services/clock';
import { uploadFile } from '@/services/files';
import { sendConsent, sendPings, sendTrackingChange } from '@/services/tracking';
import { bytesToUpload } from '../upload';
import { queuedKind } from './kind';

export const clockKinds = {
  clockIn: queuedKind({ role: 'action', send: sendClockIn }),
  clockOut: queuedKind({ role: 'action', send: sendClockOut }),
  pings: queuedKind({ role: 'upkeep', send: sendPings }),
  trackingChange: queuedKind({ role: 'upkeep', send: sendTrackingChange }),
  consent: queuedKind({ role: 'upkeep', send: sendConsent }),
  selfie: queuedKind<{ file: string; path: string }>({
    role: 'part',
    file: ({ file }) => file,
    send: async ({ file, path }) => uploadFile(path, await bytesToUpload(file)),
  }),
};
