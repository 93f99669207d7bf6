import type { ReplyCatalog } from './en.js';

export const pcm: ReplyCatalog = {
  help: (minimumAmount) =>
    `To write gbese, send di name, then how much (${minimumAmount} go up): *Ada 3000 rice*\n` +
    '*undo* go comot di last gbese\n' +
    '*link* go give you code for Jarabook app\n' +
    '*language* go change di language',
  linkCode: (code, minutes) =>
    `Your link code na ${code}. Put am for Jarabook app, inside Settings, before ${minutes} minutes pass. No give am to anybody.`,
  debtSaved: (name, amount) => `I don save am: ${name} dey owe ${amount}.`,
  undoHint: 'E no correct? Send *undo*.',
  debtRemoved: (name, amount) => `I don comot am: ${name}, ${amount}.`,
  nothingToUndo: 'No gbese dey to comot.',
  chooseLanguage: 'Send one of dis:',
  languageChanged: 'I go dey answer you for Pidgin.',
  payment: 'I no save am. Na only gbese I dey write. Put payment for Jarabook app.',
  multipleDebts: 'I no save am. Send one name and one amount for each message.',
  ambiguousTotal: 'I no save am. Send di name and di total amount.',
  invalidPhone: 'I no save am. Di phone number no correct.',
  nameTooLong: (limit) => `I no save am. Di name long pass ${limit} letters.`,
  noteTooLong: (limit) => `I no save am. Di note long pass ${limit} letters.`,
  amountTooLarge: (limit) => `I no save am. Di money pass ${limit}.`,
  tooManyDebts: (limit) =>
    `I no save am. ${limit} gbese dey wait. Carry dem enter Jarabook app first.`,
};
