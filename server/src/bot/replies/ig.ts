import type { ReplyCatalog } from './en.js';

export const ig: ReplyCatalog = {
  help: (minimumAmount) =>
    `Iji dee ụgwọ, zite aha, tinyezie ego ole (${minimumAmount} ma ọ bụ karịa): *Ada 3000 osikapa*\n` +
    '*undo* na-ehichapụ ụgwọ ikpeazụ\n' +
    '*link* na-enye gị koodu maka ngwa Jarabook\n' +
    '*language* na-agbanwe asụsụ',
  linkCode: (code, minutes) =>
    `Koodu njikọ gị bụ ${code}. Tinye ya na ngwa Jarabook, na Ntọala, tupu nkeji ${minutes} agafee. Enyela ya onye ọ bụla.`,
  debtSaved: (name, amount) => `Echekwala: ${name} ji ụgwọ ${amount}.`,
  undoHint: 'O zighị ezi? Zite *undo*.',
  debtRemoved: (name, amount) => `Ehichapụla: ${name}, ${amount}.`,
  nothingToUndo: 'Enweghị ụgwọ a ga-ehichapụ.',
  chooseLanguage: "Zite otu n'ime ndị a:",
  languageChanged: "Aga m na-aza gị n'Igbo.",
  payment: 'Echekwaghị ya. Naanị ụgwọ ka m na-ede. Dee ịkwụ ụgwọ na ngwa Jarabook.',
  multipleDebts: "Echekwaghị ya. Zite otu aha na otu ọnụ ego n'ozi ọ bụla.",
  ambiguousTotal: 'Echekwaghị ya. Zite aha na mkpokọta ego.',
  invalidPhone: 'Echekwaghị ya. Akara ekwentị ezighị ezi.',
  nameTooLong: (limit) => `Echekwaghị ya. Aha ahụ karịrị mkpụrụedemede ${limit}.`,
  noteTooLong: (limit) => `Echekwaghị ya. Nkọwa ahụ karịrị mkpụrụedemede ${limit}.`,
  amountTooLarge: (limit) => `Echekwaghị ya. Ego ahụ karịrị ${limit}.`,
  tooManyDebts: (limit) =>
    `Echekwaghị ya. Ụgwọ ${limit} na-eche. Buru ụzọ bubata ha na ngwa Jarabook.`,
};
