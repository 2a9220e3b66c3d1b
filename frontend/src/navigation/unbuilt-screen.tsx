import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../components/ui';

export function UnbuiltScreen(): ReactElement {
  return <Screen title={useRoute().name}>{null}</Screen>;
}
