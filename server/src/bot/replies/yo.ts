import type { ReplyCatalog } from './en.js';

export const yo: ReplyCatalog = {
  help: (minimumAmount) =>
    `Láti kọ gbèsè sílẹ̀, ẹ fi orúkọ ránṣẹ́, lẹ́yìn náà iye owó (${minimumAmount} sókè): *Ada 3000 ìrẹsì*\n` +
    '*undo* máa pa gbèsè tó kẹ́yìn rẹ́\n' +
    '*link* máa fún yín ní kóòdù fún áàpù Jarabook\n' +
    '*language* máa yí èdè padà',
  linkCode: (code, minutes) =>
    `Kóòdù ìsopọ̀ yín ni ${code}. Ẹ tẹ̀ ẹ́ sínú áàpù Jarabook, lábẹ́ Ètò, láàárín ìṣẹ́jú ${minutes}. Ẹ má fi han ẹnikẹ́ni.`,
  debtSaved: (name, amount) => `A ti fi pamọ́: ${name} jẹ gbèsè ${amount}.`,
  undoHint: 'Kò tọ̀nà? Ẹ fi *undo* ránṣẹ́.',
  debtRemoved: (name, amount) => `A ti pa á rẹ́: ${name}, ${amount}.`,
  nothingToUndo: 'Kò sí gbèsè láti parẹ́.',
  chooseLanguage: 'Ẹ fi ọ̀kan nínú ìwọ̀nyí ránṣẹ́:',
  languageChanged: 'Màá máa dá yín lóhùn ní Yorùbá.',
  payment: 'A kò fi pamọ́. Gbèsè nìkan ni mò ń kọ sílẹ̀. Ẹ kọ ìsanwó sínú áàpù Jarabook.',
  multipleDebts: 'A kò fi pamọ́. Ẹ fi orúkọ kan àti iye owó kan ránṣẹ́ lẹ́ẹ̀kan.',
  ambiguousTotal: 'A kò fi pamọ́. Ẹ fi orúkọ àti àpapọ̀ owó ránṣẹ́.',
  invalidPhone: 'A kò fi pamọ́. Nọ́ńbà fóònù kò tọ̀nà.',
  nameTooLong: (limit) => `A kò fi pamọ́. Orúkọ náà ju lẹ́tà ${limit} lọ.`,
  noteTooLong: (limit) => `A kò fi pamọ́. Àlàyé náà ju lẹ́tà ${limit} lọ.`,
  amountTooLarge: (limit) => `A kò fi pamọ́. Iye owó náà ju ${limit} lọ.`,
  tooManyDebts: (limit) =>
    `A kò fi pamọ́. Gbèsè ${limit} ń dúró. Ẹ kọ́kọ́ kó wọn wọ inú áàpù Jarabook.`,
};
