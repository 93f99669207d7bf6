import { useTranslation } from 'react-i18next';

import type { Language } from '../../domain/languages';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface Props {
  language: Language;
  isPhoneLanguage: boolean;
  onPress: () => void;
}

/** Written wholly in the language that it offers. */
export function LanguageCard({ language, isPhoneLanguage, onPress }: Props) {
  const t = useTranslation().i18n.getFixedT(language);
  const name = t('language.name');
  return (
    <Card className={`border ${isPhoneLanguage ? 'border-brand' : 'border-surface'}`}>
      <ListRow
        leading={<Avatar initials={name.slice(0, 2)} />}
        title={name}
        subtitle={t('language.greeting')}
        value={isPhoneLanguage && <Badge tone="brand" label={t('language.phoneLanguage')} />}
        trailing={<Icon name="chevron-forward" color="hint" size={16} />}
        onPress={onPress}
      />
    </Card>
  );
}
