import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { chromiumOptions } from '../../dev/web';

const [WIDTH, HEIGHT] = [640, 480];

/** A video of one grey frame, with the code in its middle. */
async function videoOf(text, format) {
  const wasmBinary = await readFile(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
  const { data, width, height } = (await writeBarcode(text, { format })).symbol;

  const scale = Math.floor(Math.min(300 / width, 210 / height));
  const brightness = Uint8Array.from({ length: WIDTH * HEIGHT }, (_, pixel) => {
    const x = Math.floor(((pixel % WIDTH) - WIDTH / 2) / scale + width / 2);
    const y = Math.floor((Math.floor(pixel / WIDTH) - HEIGHT / 2) / scale + height / 2);
    return x >= 0 && x < width && data[y * width + x] === 0 ? 30 : 220;
  });
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    brightness,
    Buffer.alloc((WIDTH * HEIGHT) / 2, 128),
  ]);
}

/** For `test.use`: Chromium's camera sees this code, and the app's own decoder has to read it. */
export const cameraShowing = (text, format = 'EAN13') => ({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  launchOptions: async ({}, provide) => {
    const folder = await mkdtemp(join(tmpdir(), 'regu-camera-'));
    const video = join(folder, 'code.y4m');
    await writeFile(video, await videoOf(text, format));
    const { args, ...options } = chromiumOptions();
    await provide({ ...options, args: [...args, `--use-file-for-fake-video-capture=${video}`] });
    await rm(folder, { recursive: true });
  },
});
