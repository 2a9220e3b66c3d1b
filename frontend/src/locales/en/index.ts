import { account } from './account';
import { articles } from './articles';
import { booking } from './booking';
import { common } from './common';
import { messages } from './messages';
import { runs } from './runs';
import { search } from './search';
import { staff } from './staff';
import { terms } from './terms';
import { ticketing } from './ticketing';
import { trips } from './trips';

export const en = {
  common,
  search,
  booking,
  terms,
  trips,
  ticketing,
  articles,
  messages,
  account,
  staff,
  runs,
};
