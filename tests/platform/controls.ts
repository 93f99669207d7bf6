import { isHiddenFromAccessibility, within } from '@testing-library/react-native';

import { CATALOGS } from '../../src/i18n/catalogs';
import { listCatalogEntries } from '../helpers/catalogEntries';

/** Host components that the platform gives a role. */
const NATIVE_CONTROL_TYPES = ['TextInput', 'RCTSwitch', 'RNCPicker', 'RNCAndroidDialogPicker'];

const listWords = (text) => text.replace(/{{.*?}}/g, '').match(/[\p{L}\p{M}]{2,}/gu) ?? [];

const ALLOWED_WORDS = new Set(
  [
    ...listCatalogEntries(CATALOGS.yo).map(([, text]) => text),
    // Each language is offered in its own words.
    ...Object.values(CATALOGS).flatMap(({ language }) => [language.name, language.greeting]),
    // The names and items of the test data.
    'Ada Bola Rice rice tins milk',
  ].flatMap(listWords),
);

/** `Pressable` gives its host view `onClick`, and `Text` keeps `onPress`. */
function isControl({ type, props }) {
  if (typeof type !== 'string') return false;
  return NATIVE_CONTROL_TYPES.includes(type) || Boolean(props.onClick ?? props.onPress);
}

function getRole({ type, props }) {
  return NATIVE_CONTROL_TYPES.includes(type) ? type : (props.role ?? props.accessibilityRole);
}

function getLabel(element) {
  return element.props.accessibilityLabel ?? element.props['aria-label'] ?? readText(element);
}

function readText(element) {
  return within(element)
    .queryAllByText(/./)
    .flatMap((text) => text.children.filter((child) => typeof child === 'string'))
    .join(' ');
}

const isYoruba = (label) =>
  label !== '' && listWords(label).every((word) => ALLOWED_WORDS.has(word));

/** Lists the controls inside `root` that a screen reader reaches. */
export function listControls(root) {
  return root
    .findAll(isControl)
    .filter((element) => !isHiddenFromAccessibility(element))
    .map((element) => ({ role: getRole(element), label: getLabel(element) }));
}

/** Lists the controls inside `root` that lack a role or a Yoruba label. */
export function listInvalidControls(root) {
  return listControls(root).filter(({ role, label }) => !role || !isYoruba(label));
}
