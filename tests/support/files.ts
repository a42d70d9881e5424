import { button } from './browser';

/** A camera-sized picture of a building's frame, drawn in the browser. */
export async function sitePhoto(page, storeys = 2) {
  const url = await page.evaluate((floors) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3200, height: 2400 });
    const pen = canvas.getContext('2d');
    const box = (fillStyle, ...area) => Object.assign(pen, { fillStyle }).fillRect(...area);
    box('#A9CBE3', 0, 0, 3200, 2400);
    box('#9A7650', 0, 1950, 3200, 450);
    box('#B4593A', 600, 1520, 1300, 430);
    for (let floor = 1; floor <= floors; floor++) {
      box('#8D8F91', 520, 1950 - floor * 480, 2160, 80);
      for (const left of [600, 1230, 1860, 2490])
        box('#A5A7A9', left, 2030 - floor * 480, 110, 400);
    }
    return canvas.toDataURL();
  }, storeys);
  return {
    name: 'IMG 0001.png',
    mimeType: 'image/png',
    buffer: Buffer.from(url.split(',')[1], 'base64'),
  };
}

export const pdf = (name, bytes) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(bytes, '%PDF-1.4\n'),
});

/** Presses a button that opens the browser's file chooser, and answers it. */
export async function pick(page, label, ...files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, label).click(),
  ]);
  await chooser.setFiles(files);
}
