import { openDiskStorage } from '../src/media/diskStorage.js';
import { describeMediaStorage } from './helpers/describeMediaStorage.js';
import { createTemporaryDirectory } from './helpers/resources.js';

describeMediaStorage('disk storage', async () => openDiskStorage(await createTemporaryDirectory()));
