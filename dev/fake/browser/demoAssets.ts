import { Asset } from 'expo-asset';

import type { DemoMedia } from '../seedFake';

const demoModules = require.context('../../demo/media', true, /\.(webp|mp3|m4a|json)$/);

/**
 * The demo files as Metro assets. Each URL repeats the file's name as its fragment, so that it ends
 * in the true extension and `getThumbnailUrl` changes only the part that no request contains.
 */
export const demoAssets: DemoMedia = {
  getUrl(file) {
    const { uri } = Asset.fromModule(demoModules(`./${file}`));
    return new URL(`${uri}#${file}`, location.origin).href;
  },
  readDurations: (slug) => demoModules(`./${slug}/durations.json`),
};
