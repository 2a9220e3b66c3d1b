import { articleEditor } from './article-editor';
import { noticeComposer } from './notice-composer';
import { runs } from './runs';
import { sheets } from './sheets';
import { staff } from './staff';
import { ticketDesk } from './ticket-desk';

/** These load with the console's screens, and join the words that their areas already have. */
export const jaConsole = {
  staff,
  runs,
  sheets,
  articles: articleEditor,
  messages: noticeComposer,
  ticketing: ticketDesk,
};
