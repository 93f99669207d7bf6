import { screen } from '@testing-library/react-native';

import { pressControl, pressKeys } from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';

const addCreditSale = (ledger) => ledger.addCreditSale('Ada', 800_00, { description: 'Bread' });

/** Counts the elements with `text` that key presses re-render, which gives them new props objects. */
async function countRerenderedElements(text) {
  await launchApp({ seed: addCreditSale });
  await pressControl('Credit sale');
  const elements = screen.getAllByText(text, { includeHiddenElements: true });
  const initialProps = elements.map((element) => element.props);

  await pressKeys('500');

  return elements.filter((element, index) => element.props !== initialProps[index]).length;
}

it('re-renders the amount on a key press', async () => {
  expect(await countRerenderedElements('₦0')).toBe(1);
});

it.each([
  ['the frequent items', 'Bread ₦800'],
  ['the customer suggestions', 'Ada'],
  ['the records on Home', /^on credit$/i],
  ['the keypad', '7'],
])('does not re-render %s on a key press', async (_, text) => {
  expect(await countRerenderedElements(text)).toBe(0);
});
