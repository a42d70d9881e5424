/** Makes the camera able to read codes. A phone has its decoder built in. */
export const loadDecoder = () => Promise.resolve();
