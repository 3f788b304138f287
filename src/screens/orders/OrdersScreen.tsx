import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIsWide } from '../../components';
import { useOrderSelection } from './bulk/useOrderSelection';
import { NarrowOrdersLayout } from './list/NarrowOrdersLayout';
import { useOrderList } from './list/useOrderList';
import { WideOrdersLayout } from './list/WideOrdersLayout';

export function OrdersScreen(): ReactNode {
  const navigation = useNavigation();
  const Layout = useIsWide() ? WideOrdersLayout : NarrowOrdersLayout;
  const list = useOrderList();
  const selection = useOrderSelection(list);

  function handleCreate() {
    // The previous caller's search would hide the new order.
    list.changeFilter({ query: '' });
    navigation.navigate('NewOrder', { module: list.filter.module });
  }

  return <Layout list={list} selection={selection} onCreate={handleCreate} />;
}
