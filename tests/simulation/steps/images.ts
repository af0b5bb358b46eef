import { PNG } from 'pngjs';

/** Small, so that the server spends no time on decoding it. */
export const IMAGE_BYTES = PNG.sync.write(new PNG({ width: 8, height: 8 }));
