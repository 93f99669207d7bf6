import { useNavigation } from '@react-navigation/native';

import { QueryView, type QueryViewProps } from './QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface Props<Data> extends Pick<QueryViewProps<Data>, 'query' | 'children'> {
  /** The header's title in the loading and error states. */
  fallbackTitle: string;
}

/** A screen whose header depends on the data, and so is rendered by `children`. */
export function ScreenQueryView<Data>({ fallbackTitle, ...queryProps }: Props<Data>) {
  const navigation = useNavigation();
  return (
    <Screen>
      <QueryView
        {...queryProps}
        fallbackHeader={<ScreenHeader title={fallbackTitle} onBack={navigation.goBack} />}
      />
    </Screen>
  );
}
