import { composeReminder, REMINDER_TONES } from './composeReminder';
import { NOW, parseLocalTime } from '../../../tests/helpers/time';
import { LANGUAGES } from '../../domain/languages';
import { createI18n } from '../../i18n/createI18n';

const { t } = createI18n('en');
const DETAILS = {
  customer: { name: 'Ada', balance: 12_000_50, dueDate: null },
  profile: { name: 'Ngozi Provisions', phone: '+2348030001122', paymentInstructions: 'Opay 123' },
  paidTodayKobo: 0,
  now: NOW,
};

describe.each(LANGUAGES)('in %s', (language) => {
  it.each(REMINDER_TONES)('a %s reminder has the shop, the balance and how to pay', (tone) => {
    expect(composeReminder(createI18n(language).t, DETAILS, tone)).toMatch(
      /Ada.*Ngozi Provisions.*₦12,000\.50.*Opay 123.*0803 000 1122/s,
    );
  });
});

it('leaves out the shop details that are missing', () => {
  const profile = { name: null, phone: null, paymentInstructions: null };

  expect(composeReminder(t, { ...DETAILS, profile }, 'firm')).toBe(
    'Good afternoon Ada. You still owe us ₦12,000.50. Please pay without delay.',
  );
});

it.each([
  ['11:59', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['17:00', 'Good evening'],
])('greets at %s with "%s"', (time, expected) => {
  const now = parseLocalTime(`2027-01-09 ${time}`);

  expect(composeReminder(t, { ...DETAILS, now }, 'gentle')).toContain(expected);
});

it.each([
  ['2027-01-08', 'It was promised for Friday, 8 January.'],
  ['2027-01-09', 'It is promised for Saturday, 9 January.'],
])('states the due date %s', (dueDate, expected) => {
  const customer = { ...DETAILS.customer, dueDate };

  expect(composeReminder(t, { ...DETAILS, customer }, 'gentle')).toContain(expected);
});
