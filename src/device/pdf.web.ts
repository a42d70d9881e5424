import { MINUTE } from '@domain/time';
import type * as Phone from './pdf';

// From a frame of its own, because expo-print would print the app around it.
export const sharePdf: typeof Phone.sharePdf = async (name, html) => {
  const frame = Object.assign(document.createElement('iframe'), { title: name, srcdoc: html });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // The dialog names the file after the tab.
  const { title } = document;
  document.title = name;
  frame.contentWindow?.print();
  document.title = title;
  // Some browsers return before they have drawn the pages.
  setTimeout(() => frame.remove(), MINUTE);
};
