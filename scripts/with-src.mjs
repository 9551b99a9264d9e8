// `node --import ./scripts/with-src.mjs` lets plain Node import the app's own modules.
import { register } from 'node:module';

register('./src-hooks.mjs', import.meta.url);
