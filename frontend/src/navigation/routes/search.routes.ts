import type { Area, Tab } from '../area';
import { UnbuiltScreen } from '../unbuilt-screen';

export type SearchParams = {
  SearchForm:
    | {
        market?: 'domestic' | 'overseas';
        type?: string;
        destinationId?: string;
      }
    | undefined;
  Results: undefined;
  Product: {
    productId: string;
    departureId?: string;
    adults?: number;
    children?: number;
  };
};

export const homeTab: Tab = { screen: UnbuiltScreen };

export const searchArea: Area<SearchParams> = {
  routes: {
    SearchForm: { path: 'search', access: 'public', screen: UnbuiltScreen },
    Results: { path: 'results', access: 'public', screen: UnbuiltScreen },
    Product: {
      path: 'products/:productId',
      access: 'public',
      screen: UnbuiltScreen,
      parse: { adults: Number, children: Number },
    },
  },
};
