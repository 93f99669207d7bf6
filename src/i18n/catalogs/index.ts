import * as en from './en';
import * as ha from './ha';
import * as ig from './ig';
import * as pcm from './pcm';
import * as yo from './yo';

export const CATALOGS = { pcm, en, ha, ig, yo };
