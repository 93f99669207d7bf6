import { formatPhone, parsePhone } from './phone';

describe('parsePhone', () => {
  it.each([
    '08030001122',
    '803 000 1122',
    '+234 803 000 1122',
    '2348030001122',
    '+234 (0) 803-000-1122',
    '\u202a+234 803 000 1122\u202c',
  ])('reads %j as E.164', (text) => {
    expect(parsePhone(text)).toBe('+2348030001122');
  });

  it('accepts a foreign number with a plus', () => {
    expect(parsePhone('+233 24 123 4567')).toBe('+233241234567');
  });

  it.each(['0803000112', '080300011223', 'Ada', ''])('refuses %j', (text) => {
    expect(parsePhone(text)).toBeNull();
  });
});

it.each([
  ['+2348030001122', '0803 000 1122'],
  ['+233241234567', '+233 24 123 4567'],
])('formatPhone writes %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
