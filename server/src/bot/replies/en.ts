export const en = {
  help: (minimumAmount: string) =>
    `To record a debt, send the name, then the amount (${minimumAmount} or more): *Ada 3000 rice*\n` +
    '*undo* removes the last debt\n' +
    '*link* gives you a code for the Jarabook app\n' +
    '*language* changes the language',
  linkCode: (code: string, minutes: number) =>
    `Your link code is ${code}. Enter it in the Jarabook app, under Settings, within ${minutes} minutes. Do not share it.`,
  debtSaved: (name: string, amount: string) => `Saved: ${name} owes ${amount}.`,
  undoHint: 'Wrong? Send *undo*.',
  debtRemoved: (name: string, amount: string) => `Removed: ${name}, ${amount}.`,
  nothingToUndo: 'There is no debt to remove.',
  chooseLanguage: 'Send one of these:',
  languageChanged: 'I will reply in English.',
  payment: 'Not saved. I only record debts. Record a payment in the Jarabook app.',
  multipleDebts: 'Not saved. Send one name and one amount in each message.',
  ambiguousTotal: 'Not saved. Send the name and the total amount.',
  invalidPhone: 'Not saved. The phone number is not correct.',
  nameTooLong: (limit: number) => `Not saved. The name is longer than ${limit} letters.`,
  noteTooLong: (limit: number) => `Not saved. The note is longer than ${limit} letters.`,
  amountTooLarge: (limit: string) => `Not saved. The amount is more than ${limit}.`,
  tooManyDebts: (limit: number) =>
    `Not saved. ${limit} debts are waiting. Import them in the Jarabook app first.`,
};

export type ReplyCatalog = typeof en;
