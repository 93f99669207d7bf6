import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CustomerRow, type CustomerRowProps } from './CustomerRow';
import type { Customer } from '../../domain/records';
import { CardSegment } from '../ui/CardSegment';
import { VirtualList } from '../ui/VirtualList';

interface Props extends Omit<CustomerRowProps, 'customer'> {
  customers: Customer[];
  footer?: ReactElement;
}

export function CustomerList({ customers, footer, ...rowProps }: Props) {
  return (
    <VirtualList
      data={customers}
      keyExtractor={(customer) => customer.id}
      ListHeaderComponent={<View className="h-2.5" />}
      ListFooterComponent={footer && <View className="px-4 pt-4">{footer}</View>}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === customers.length - 1}>
          <CustomerRow customer={item} {...rowProps} />
        </CardSegment>
      )}
    />
  );
}
