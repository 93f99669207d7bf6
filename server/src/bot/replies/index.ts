import type { Language } from '../../languages.js';
import { en, type ReplyCatalog } from './en.js';
import { ha } from './ha.js';
import { ig } from './ig.js';
import { pcm } from './pcm.js';
import { yo } from './yo.js';

/** The translations are model-written. WhatsApp shows text between asterisks in bold. */
export const REPLY_CATALOGS: Record<Language, ReplyCatalog> = { pcm, en, ha, ig, yo };
