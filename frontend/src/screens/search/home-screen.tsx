import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CancelledRunNotices } from '../../components/booking/cancelled-run-notice';
import { ResumeBookingCard } from '../../components/booking/resume-booking-card';
import { LatestArticles } from '../../components/articles/latest-articles';
import { PopularDestinations } from '../../components/search/home/popular-destinations';
import { SearchEntries } from '../../components/search/home/search-entries';
import { RecentSearches } from '../../components/search/recent-searches';
import { NextTicketCard } from '../../components/trips/next-ticket-card';
import { UpcomingTrips } from '../../components/trips/upcoming-trips';
import { Screen } from '../../components/ui';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('search.home.title')}
      offlineMessage={t('search.home.offline')}
      lead={
        <>
          <CancelledRunNotices />
          <NextTicketCard />
        </>
      }
    >
      <ResumeBookingCard />
      <SearchEntries />
      <RecentSearches />
      <UpcomingTrips />
      <PopularDestinations />
      <LatestArticles />
    </Screen>
  );
}
