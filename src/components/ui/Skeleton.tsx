import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from './ListCard';

/** Most reads finish sooner, and a skeleton shown for one frame would flash. */
const APPEARANCE_DELAY_MS = 200;
const ROW_COUNT = 4;

export function Skeleton() {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="grow p-4">
      {isVisible && (
        <ListCard>
          {Array.from({ length: ROW_COUNT }, (_item, index) => (
            <View key={index} className="flex-row items-center gap-3 px-3.5 py-2.5">
              <View className="h-10 w-10 rounded-field bg-muted" />
              <View className="flex-1 gap-2">
                <View className="h-3.5 w-3/5 rounded-full bg-muted" />
                <View className="h-2.5 w-2/5 rounded-full bg-muted" />
              </View>
              <View className="h-3.5 w-16 rounded-full bg-muted" />
            </View>
          ))}
        </ListCard>
      )}
    </View>
  );
}
