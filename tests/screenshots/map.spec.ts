import { tour } from './tour';

tour('map', async ({ open, company, shot, words: { map }, isDesk }) => {
  await shot(await open('admin'), 'home-owner', '/');

  const page = await open('manager');
  await shot(page, 'home-manager', '/');
  await shot(page, 'live', '/map');
  if (!isDesk) await shot(page, 'list', map.showMore);
  await page.getByLabel(map.search).fill('budi');
  await shot(page, 'story', /^Budi Santoso /);
  if (!isDesk) await shot(page, 'story-facts', map.showMore);

  await shot(await open(company.manager), 'empty', '/map');
});
