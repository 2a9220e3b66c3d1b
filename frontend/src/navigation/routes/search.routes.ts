import type { ResultsParams } from '../../hooks/search/use-results';
import type { SearchFormParams } from '../../hooks/search/use-search-form';
import { HomeScreen } from '../../screens/search/home-screen';
import { ProductScreen } from '../../screens/search/product-screen';
import { ResultsScreen } from '../../screens/search/results-screen';
import { SearchFormScreen } from '../../screens/search/search-form-screen';
import { wipeSearches } from '../../stores/search/search.store';
import type { ProductParams } from '../../utils/search/product-params';
import type { Area, Tab } from '../area';

export type SearchParams = {
  SearchForm: SearchFormParams | undefined;
  Results: ResultsParams | undefined;
  Product: ProductParams;
};

const PARTY = {
  adults: Number,
  children: Number,
  infants: Number,
  rooms: Number,
};

export const homeTab: Tab = { screen: HomeScreen };

export const searchArea: Area<SearchParams> = {
  routes: {
    SearchForm: { path: 'search', access: 'public', screen: SearchFormScreen },
    Results: {
      path: 'results',
      access: 'public',
      screen: ResultsScreen,
      parse: { ...PARTY, nights: Number, maxTotalYen: Number },
    },
    Product: {
      path: 'products/:productId',
      access: 'public',
      screen: ProductScreen,
      parse: { ...PARTY, returnDaysLater: Number },
    },
  },
  wipe: wipeSearches,
};
