import type { ReplyCatalog } from './en.js';

export const ha: ReplyCatalog = {
  help: (minimumAmount) =>
    `Don rubuta bashi, aiko da suna, sannan adadin kuɗi (${minimumAmount} ko fiye): *Ada 3000 shinkafa*\n` +
    '*undo* yana goge bashi na ƙarshe\n' +
    '*link* yana ba ku lambar haɗawa da manhajar Jarabook\n' +
    '*language* yana canza yare',
  linkCode: (code, minutes) =>
    `Lambar haɗawarku ita ce ${code}. Ku shigar da ita a manhajar Jarabook, a Saiti, cikin minti ${minutes}. Kada ku ba kowa.`,
  debtSaved: (name, amount) => `An ajiye: ana bin ${name} bashin ${amount}.`,
  undoHint: 'Ba daidai ba? Aiko da *undo*.',
  debtRemoved: (name, amount) => `An goge: ${name}, ${amount}.`,
  nothingToUndo: 'Babu bashin da za a goge.',
  chooseLanguage: 'Aiko da ɗaya daga cikin waɗannan:',
  languageChanged: 'Zan riƙa amsa muku da Hausa.',
  payment: 'Ba a ajiye ba. Bashi kawai nake rubutawa. Ku rubuta biyan bashi a manhajar Jarabook.',
  multipleDebts: 'Ba a ajiye ba. Aiko da suna ɗaya da adadin kuɗi ɗaya a kowane saƙo.',
  ambiguousTotal: 'Ba a ajiye ba. Aiko da suna da jimillar kuɗi.',
  invalidPhone: 'Ba a ajiye ba. Lambar wayar ba daidai ba ce.',
  nameTooLong: (limit) => `Ba a ajiye ba. Sunan ya fi haruffa ${limit}.`,
  noteTooLong: (limit) => `Ba a ajiye ba. Bayanin ya fi haruffa ${limit}.`,
  amountTooLarge: (limit) => `Ba a ajiye ba. Kuɗin ya fi ${limit}.`,
  tooManyDebts: (limit) =>
    `Ba a ajiye ba. Basussuka ${limit} suna jira. Ku fara shigar da su a manhajar Jarabook.`,
};
