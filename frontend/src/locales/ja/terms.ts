import type { terms as english } from '../en/terms';

export const terms: typeof english = {
  missed: {
    title: 'この時刻では、次の予定に間に合いません',
    hint: 'ご利用にならなくても旅行代金は変わりません。ご希望の場合は、別の列車・便をお選びください。',
  },
};
