import { useNavigation } from '@react-navigation/native';

import { QueryView, type QueryViewProps } from './QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** A screen whose header depends on the data. Until that arrives, the header only goes back. */
export function ScreenQueryView<Data>(props: Pick<QueryViewProps<Data>, 'query' | 'children'>) {
  const navigation = useNavigation();
  return (
    <Screen>
      <QueryView
        {...props}
        fallbackHeader={<ScreenHeader title={null} onBack={navigation.goBack} />}
      />
    </Screen>
  );
}
