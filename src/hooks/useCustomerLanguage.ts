import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';
import type { Language } from '../domain/languages';
import type { Customer } from '../domain/records';
import { useRuntime } from '../providers/runtime';
import { useSetting } from '../providers/SettingsProvider';
import { editCustomer } from '../services/customers/saveCustomer';

/** The language of what a customer reads: the app's until one is chosen, which is then stored. */
export function useCustomerLanguage(customer: Customer) {
  const { i18n } = useTranslation();
  const runtime = useRuntime();
  const { showError } = useFeedback();
  const appLanguage = useSetting('language') ?? 'en';
  const [language, setLanguage] = useState(customer.language ?? appLanguage);

  function changeLanguage(nextLanguage: Language) {
    setLanguage(nextLanguage);
    editCustomer(runtime, customer.id, { language: nextLanguage }).catch(showError);
  }
  return { language, changeLanguage, translateForCustomer: i18n.getFixedT(language) };
}
