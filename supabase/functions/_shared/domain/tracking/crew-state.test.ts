import { MINUTE } from '../time.ts';
import { crewState } from './crew-state.ts';

const site = { lat: -6.37, lng: 106.9, radiusM: 150 };
const here = { ...site, at: 0, acc: 10, moving: false };
const away = { ...here, lat: -6.38 };

test.each([
  ['onSite', { ping: here }, 15 * MINUTE],
  ['silent', { ping: here }, 15 * MINUTE + 1],
  ['silent', { ping: null }, 0],
  ['trackingOff', { ping: here, tracking: 'revoked' }, 60 * MINUTE],
  ['approximate', { ping: { ...away, acc: 1500 } }, 0],
  ['moving', { ping: { ...away, moving: true } }, MINUTE],
  ['offSite', { ping: { ...away, moving: true } }, 6 * MINUTE],
  ['still', { ping: away, site: null }, 0],
])('%s: %j after %d ms', (state, worker, now) => {
  expect(crewState({ tracking: 'background', site, ...worker }, now)).toBe(state);
});
