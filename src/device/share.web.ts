import type * as Phone from './share';

export const shareFile: typeof Phone.shareFile = async (name, bytes, type) => {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
};
