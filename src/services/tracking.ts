import type { TrackingMode } from '@domain/shifts';
import type { FixRow } from '@domain/tracking/fix';
import { rpc, saved } from './call';

export interface PingBatch {
  shiftId: string;
  rows: [...FixRow, moving: 0 | 1, battery: number | null][];
  mocked: boolean;
  clockChanged: boolean;
}

export interface TrackingChange {
  shiftId: string;
  deviceId: string;
  mode: TrackingMode;
  at: number;
}

export interface Consent {
  id: string;
  companyId: string;
  granted: boolean;
  at: number;
}

export const sendPings = ({ shiftId, rows, mocked, clockChanged }: PingBatch, sentAt: number) =>
  rpc(
    'record_pings',
    {
      p_shift: shiftId,
      p_pings: rows,
      p_mocked: mocked,
      p_clock_changed: clockChanged,
      p_sent_at: sentAt,
    },
    saved,
  );

export const sendTrackingChange = (
  { shiftId, deviceId, mode, at }: TrackingChange,
  sentAt: number,
) =>
  rpc(
    'report_tracking',
    { p_shift: shiftId, p_device: deviceId, p_mode: mode, p_at: at, p_sent_at: sentAt },
    saved,
  );

export const sendConsent = ({ id, companyId, granted, at }: Consent, sentAt: number) =>
  rpc(
    'record_consent',
    { p_id: id, p_company: companyId, p_granted: granted, p_at: at, p_sent_at: sentAt },
    saved,
  );
