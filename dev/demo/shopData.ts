import type { Language } from '../../src/domain/languages';
import type { ExpenseCategory } from '../../src/domain/records';

// An invented provisions shop. Prices are in naira.

export const SHOP_PROFILE = {
  name: 'Ngozi Provisions',
  phone: '+2348030001122',
  paymentInstructions: '0123456789 (Sample Bank)',
};

/** Most popular first. */
export const GOODS = [
  { description: 'Bread', price: 800, maxQuantity: 3 },
  { description: 'Pure water', price: 50, maxQuantity: 10 },
  { description: 'Noodles', price: 350, maxQuantity: 6 },
  { description: 'Tin milk', price: 1500, maxQuantity: 3 },
  { description: 'Derica of rice', price: 1800, maxQuantity: 4 },
  { description: 'Sugar', price: 1200, maxQuantity: 2 },
  { description: 'Crate of eggs', price: 5800, maxQuantity: 2 },
  { description: 'Paint of garri', price: 3200, maxQuantity: 2 },
  { description: 'Groundnut oil', price: 7500, maxQuantity: 1 },
  { description: 'Detergent', price: 1400, maxQuantity: 2 },
  { description: 'Carton of noodles', price: 12500, maxQuantity: 1 },
];

interface RecurringExpense {
  description: string;
  category: ExpenseCategory;
  price: number;
  intervalDays: number;
}

export const EXPENSES: RecurringExpense[] = [
  { description: 'Keke to market', category: 'transport', price: 1200, intervalDays: 1 },
  { description: 'Lunch', category: 'food', price: 1000, intervalDays: 2 },
  { description: 'Bread supplier', category: 'stock', price: 14000, intervalDays: 3 },
  { description: 'Generator fuel', category: 'power_fuel', price: 4500, intervalDays: 4 },
  { description: 'Cartons from depot', category: 'stock', price: 86000, intervalDays: 5 },
  { description: 'Market ticket', category: 'market_levy', price: 1500, intervalDays: 6 },
  { description: 'Ajo', category: 'savings', price: 10000, intervalDays: 7 },
  { description: 'Data', category: 'airtime_data', price: 2000, intervalDays: 11 },
  { description: 'Shop rent', category: 'rent', price: 35000, intervalDays: 30 },
];

export interface DemoCustomer {
  name: string;
  phone: string | null;
  /** Per day. */
  paymentProbability: number;
  language?: Language;
  /** A debt from the paper book. */
  openingBalance?: number;
  /** The due date, in days from today. */
  dueInDays?: number;
}

export const CUSTOMERS: DemoCustomer[] = [
  {
    name: 'Ada Okafor',
    phone: '+2348012345678',
    paymentProbability: 0.25,
    openingBalance: 7500,
    dueInDays: 6,
  },
  {
    name: 'Alhaji Musa',
    phone: '+2348030002233',
    paymentProbability: 0.06,
    language: 'ha',
    openingBalance: 15000,
  },
  { name: 'Mama Nkechi', phone: '+2347060003344', paymentProbability: 0.1, language: 'ig' },
  { name: 'Bola', phone: null, paymentProbability: 0.3 },
  { name: 'Emeka', phone: '+2349050004455', paymentProbability: 0.35 },
  { name: 'Ìyá Basira', phone: '+2348100005566', paymentProbability: 0.6, language: 'yo' },
  { name: 'Ọláyínká', phone: null, paymentProbability: 0.2 },
  { name: 'Ɗanjuma', phone: '+2348090006677', paymentProbability: 0.08 },
];
