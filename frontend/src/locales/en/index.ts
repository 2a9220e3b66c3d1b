import { account } from './account';
import { articles } from './articles';
import { booking } from './booking';
import { common } from './common';
import { messages } from './messages';
import { search } from './search';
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
};
