import { HOUR, SECOND } from '@domain/time';
import { newCompany } from '../support/company';
import { near } from '../support/places';
import { NETWORKS } from './support/network';
import { phoneOf } from './support/Phone';
import { advance, setClock } from './support/time';

const headerText = (headers) =>
  [...new Headers(headers)].map((pair) => `${pair.join(': ')}\r\n`).join('');

// docs/tracking.md quotes these limits.
test.each([
  ['on one site', 0, 50],
  ['of driving', 200, 200],
])('an hour %s costs under its share of mobile data', async (_, metresAFix, kilobytes) => {
  const phone = await phoneOf((await newCompany()).worker);
  let bytes = 0;
  phone.network = async (url, init) => {
    const reply = await NETWORKS.online(url, init);
    bytes += [
      url,
      headerText(init.headers),
      init.body,
      headerText(reply.headers),
      await reply.clone().text(),
    ].join('').length;
    return reply;
  };

  setClock(Date.now() - HOUR);
  await phone.clockIn();
  for (let fix = 1; fix <= 240; fix++) {
    advance(15 * SECOND);
    await phone.wake(near(fix * metresAFix));
  }
  expect(bytes / 1000).toBeLessThan(kilobytes);
  expect(bytes / 1000).toBeGreaterThan(kilobytes / 2);
});
