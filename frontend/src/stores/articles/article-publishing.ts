import type { StaffArticleDto } from '@travel-booking/contract';
import { staffArticles } from '../../services/articles/staff-articles-service';
import {
  hasErrorCode,
  RequestError,
  wasRefused,
} from '../../services/request-error';
import type { DraftSession } from './article-draft-session';

export interface Publishing {
  publishNow: () => Promise<void>;
  /** Of a published or scheduled article, whose time stays. */
  publishChanges: () => Promise<void>;
  schedule: (publishedAt: string) => Promise<void>;
  reschedule: (publishedAt: string) => Promise<void>;
  unpublish: () => Promise<void>;
  pin: (isLead: boolean) => Promise<void>;
  remove: () => Promise<void>;
}

function refuseIf(isRefused: boolean): void {
  if (isRefused) throw new RequestError('changed_meanwhile');
}

/** Readers get the working copy at `publishedAt`, or without one, have it now. */
function isOut(saved: StaffArticleDto, publishedAt?: string): boolean {
  return (
    !saved.hasChanges &&
    (publishedAt
      ? saved.publishedAt === publishedAt
      : saved.state === 'published')
  );
}

/**
 * What changes an article for its readers. Each step is refused if a colleague's changes
 * have come in since `seenArrivals`, and is done already if its reply was lost.
 */
export function publishingOf(
  session: DraftSession,
  seenArrivals: number,
): Publishing {
  const asSeen = (
    request: (saved: StaffArticleDto) => Promise<StaffArticleDto | void>,
  ): Promise<void> =>
    session.act((saved) => {
      const { arrivals, clashes } = session.state;
      refuseIf(arrivals !== seenArrivals || clashes.length > 0);
      return request(saved);
    });
  const publish = (
    { id, version }: StaffArticleDto,
    publishedAt?: string,
  ): Promise<StaffArticleDto> =>
    session.outcomeOf(
      staffArticles.publish(id, { version, publishedAt, withChanges: true }),
      (saved) => isOut(saved, publishedAt),
    );

  return {
    publishNow: () =>
      asSeen(async (saved) => (isOut(saved) ? saved : publish(saved))),
    publishChanges: () =>
      asSeen(async (saved) => {
        refuseIf(saved.state === 'draft');
        return saved.hasChanges ? publish(saved, saved.publishedAt!) : saved;
      }),
    schedule: (publishedAt) =>
      asSeen(async (saved) => {
        if (isOut(saved, publishedAt)) return saved;
        refuseIf(saved.state !== 'draft');
        return publish(saved, publishedAt);
      }),
    reschedule: (publishedAt) => {
      const seenAt = session.state.saved?.publishedAt;
      return session.act(({ id, state, publishedAt: storedAt }) => {
        // A time that was neither on screen nor asked for is a colleague's.
        refuseIf(
          state === 'scheduled' &&
            storedAt !== seenAt &&
            storedAt !== publishedAt,
        );
        return session.outcomeOf(
          staffArticles.reschedule(id, publishedAt),
          (saved) => saved.publishedAt === publishedAt,
        );
      });
    },
    unpublish: () =>
      session.act(async (saved) =>
        saved.state === 'draft'
          ? saved
          : session.outcomeOf(
              staffArticles.unpublish(saved.id, saved.version),
              ({ state }) => state === 'draft',
            ),
      ),
    pin: (isLead) =>
      session.act(({ id }) =>
        session.outcomeOf(
          staffArticles.pin(id, isLead),
          (saved) => saved.isLead === isLead,
        ),
      ),
    remove: async () => {
      const { version, turn } = session.state.draft;
      try {
        if (version > 0 || turn > 0)
          await asSeen(
            async (saved) =>
              void (await staffArticles.remove(saved.id, saved.version)),
          );
      } catch (error) {
        if (!wasRefused(error)) await session.autosave();
        if (!session.state.isDeleted && !hasErrorCode(error, 'not_found'))
          throw error;
      }
      await session.discard();
    },
  };
}
