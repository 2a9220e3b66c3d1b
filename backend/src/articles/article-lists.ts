import { Injectable } from '@nestjs/common';
import {
  idRule,
  type ArticlePageDto,
  type ArticleQueryDto,
  type Locale,
  type NamedPlaceDto,
} from '@travel-booking/contract';
import { placesWithinSql } from '../catalog/catalog-sql';
import { Clock } from '../common/clock';
import {
  cursorInstant,
  cursorNumber,
  pageSize,
  readCursor,
  toPage,
} from '../common/paging';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { toCard, type CardRow } from './article-card';
import { ArticleSearch, type Condition } from './article-search';
import {
  CARD_COLUMNS,
  IS_VISIBLE,
  isAboutSql,
  NEWEST_FIRST,
  Parameters,
} from './article-sql';

const LEAD_FIRST: Condition[] = [() => 'a.is_lead', () => 'true'];

function filtersOf(
  { language, destinationId }: ArticleQueryDto,
  parameters: Parameters,
): string[] {
  const conditions = [IS_VISIBLE];
  if (language) conditions.push(`a.locale = ${parameters.add(language)}`);
  if (destinationId)
    conditions.push(
      isAboutSql(placesWithinSql(`${parameters.add(destinationId)}::uuid`)),
    );
  return conditions;
}

/** What readers browse and search. Nothing here returns a draft or a scheduled article. */
@Injectable()
export class ArticleLists {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly search: ArticleSearch,
  ) {}

  /** Rank by rank, and newest first within each, which lets each rank use an index. A rank is read only if the page has room left. */
  async list(query: ArticleQueryDto): Promise<ArticlePageDto> {
    const ranks = query.q ? await this.search.ranks(query.q) : LEAD_FIRST;
    const [firstRank, ...after] = readCursor<[number, string, string]>(query, [
      cursorNumber,
      cursorInstant,
      idRule,
    ]) ?? [0];
    const ranksLeft = [...ranks.keys()].filter((rank) => rank >= firstRank);
    if (ranksLeft.length === 0) return { items: [], nextCursor: null };
    const parameters = new Parameters();
    parameters.add(this.clock.now());
    const wanted = parameters.add(pageSize(query) + 1);
    const filters = filtersOf(query, parameters);
    const isIn = ranks.map((isInRank) => isInRank(parameters));
    const steps = ranksLeft.map((rank, step) => {
      const conditions = [
        ...filters,
        isIn[rank],
        ...isIn.slice(0, rank).map((isBetter) => `(${isBetter}) is not true`),
      ];
      if (rank === firstRank && after.length > 0)
        conditions.push(
          `(a.published_at, a.id) < (${parameters.add(after[0])}, ${parameters.add(after[1])})`,
        );
      if (step > 0)
        conditions.push(`(select count(*) from rank_${rank - 1}) < ${wanted}`);
      return `rank_${rank} as (select ${rank} as rank, a.id, a.published_at from article a
        where ${conditions.join(' and ')} ${NEWEST_FIRST} limit ${wanted})`;
    });
    const rows = await this.db.query<CardRow & { rank: number }>(
      `with ${steps.join(', ')}
       select found.rank, ${CARD_COLUMNS}
       from (${ranksLeft.map((rank) => `table rank_${rank}`).join(' union all ')} 
         order by rank, published_at desc, id desc limit ${wanted}) found
       cross join lateral (select * from article where id = found.id offset 0) a
       order by found.rank, found.published_at desc, found.id desc`,
      parameters.values,
    );
    const page = toPage(rows, query, (row) => [
      row.rank,
      row.publishedAt,
      row.id,
    ]);
    return {
      ...page,
      items: page.items.map(({ rank: _rank, ...row }) =>
        toCard(row, this.settings),
      ),
    };
  }

  /** The destinations that have something to read, for the list's filter. */
  async places(language?: Locale): Promise<NamedPlaceDto[]> {
    const parameters = new Parameters();
    parameters.add(this.clock.now());
    const conditions = [
      ...filtersOf({ language }, parameters),
      isAboutSql('array[d.id]'),
    ];
    return this.db.query<NamedPlaceDto>(
      `select d.id, d.name, d.name_ja as "nameJa" from destination d
       where exists (select from article a where ${conditions.join(' and ')})
       order by d.country <> 'JP', d.name`,
      parameters.values,
    );
  }

  async visibleAmong(ids: string[]): Promise<string[]> {
    const rows = await this.db.query<{ id: string }>(
      `select id from article a where ${IS_VISIBLE} and a.id = any($2)`,
      [this.clock.now(), ids],
    );
    return rows.map(({ id }) => id);
  }
}
