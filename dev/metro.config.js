import { dirname } from 'node:path';
import { metroConfigFor } from '../metro.config.js';

export default {
  ...metroConfigFor(import.meta.dirname),
  watchFolders: [dirname(import.meta.dirname)],
};
