import { pressControl, typeText } from './interactions';

export async function suggestNote(text) {
  await typeText('Quick note', text);
  await pressControl('Suggest');
}
