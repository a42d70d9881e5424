import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import type * as Phone from './decoder';

// Left alone, expo-camera would fetch this file from a CDN.
const overrides = { locateFile: () => decoderUrl };

export const loadDecoder: typeof Phone.loadDecoder = async () => {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // Or the failure would be remembered when the signal is back.
    purgeZXingModule();
    throw error;
  }
};
