import { isOnSite, type Site } from '../geo.ts';
import { isTrackingOn, type TrackingMode } from '../shifts.ts';
import { isPrecise, SILENCE } from './fix.ts';
import { type Ping, PING_INTERVAL } from './ping-rule.ts';

/** In the order that a manager should look at them. */
const CREW_STATES = [
  'silent',
  'trackingOff',
  'offSite',
  'approximate',
  'moving',
  'still',
  'onSite',
  'noPhone',
] as const;

export type CrewState = (typeof CREW_STATES)[number];

export function crewState(
  { tracking, ping, site }: { tracking: TrackingMode; ping: Ping | null; site?: Site | null },
  now: number,
): CrewState {
  if (tracking === 'noPhone') return 'noPhone';
  if (!isTrackingOn(tracking)) return 'trackingOff';
  if (!ping || now - ping.at > SILENCE) return 'silent';
  if (!isPrecise(ping)) return 'approximate';
  if (site && isOnSite(ping, site)) return 'onSite';
  if (ping.moving && now - ping.at <= PING_INTERVAL) return 'moving';
  return site ? 'offSite' : 'still';
}

interface Judged {
  name: string;
  state: CrewState;
  flagged: boolean;
}

export const needsChecking = ({ state, flagged }: Judged) =>
  flagged || state === 'silent' || state === 'trackingOff' || state === 'offSite';

export const mostUrgentFirst = (a: Judged, b: Judged) =>
  Number(needsChecking(b)) - Number(needsChecking(a)) ||
  CREW_STATES.indexOf(a.state) - CREW_STATES.indexOf(b.state) ||
  // localeCompare is slow enough on Hermes to be felt with 500 names.
  (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1);
