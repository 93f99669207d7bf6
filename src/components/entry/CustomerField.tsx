import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { CustomerStatusBadge } from './CustomerStatusBadge';
import { CustomerSuggestions } from './CustomerSuggestions';
import type { CustomerChoice } from '../../domain/drafts';
import { useCustomersNamed } from '../../hooks/customerQueries';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { translateFieldError } from '../../i18n/errorMessages';
import { TextField } from '../ui/TextField';

/** Edits the form's `customer`: a typed name, with suggestions until one is chosen. */
export function CustomerField({ isSaleSaved }: { isSaleSaved: boolean }) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const {
    field: { ref, value: choice, onChange },
    fieldState: { error },
  } = useController<{ customer: CustomerChoice }, 'customer'>({ name: 'customer' });
  const { data: namesakes } = useCustomersNamed(choice.name);

  function handleChoose(nextChoice: CustomerChoice) {
    onChange(nextChoice);
    Keyboard.dismiss();
  }

  return (
    <View>
      <TextField
        ref={ref}
        isLabelHidden
        label={t('entry.customerName')}
        placeholder={t('entry.customerName')}
        icon={isShortScreen ? undefined : 'person-outline'}
        autoCapitalize="words"
        autoCorrect={false}
        value={choice.name}
        onChangeText={(name) => onChange({ kind: 'typed', name })}
        errorMessage={translateFieldError(t, error)}
        trailing={
          namesakes && (
            <CustomerStatusBadge choice={choice} namesakes={namesakes} isSaleSaved={isSaleSaved} />
          )
        }
      />
      {choice.kind === 'typed' && (
        <CustomerSuggestions typedName={choice.name} onChoose={handleChoose} />
      )}
    </View>
  );
}
