import { account } from './account';
import { articles } from './articles';
import { booking } from './booking';
import { common } from './common';
import { messages } from './messages';
import { search } from './search';
import { staff } from './staff';
import { ticketing } from './ticketing';
import { trips } from './trips';

export const ja = {
  common,
  search,
  booking,
  trips,
  ticketing,
  articles,
  messages,
  account,
  staff,
};
