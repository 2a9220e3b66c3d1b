import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  DatedTripFilterDto,
  PriceCalendarDto,
  PriceCalendarQueryDto,
  ProductSearchQueryDto,
  SearchResultPageDto,
  SearchSuggestionsDto,
  TransportComparisonDto,
} from '@travel-booking/contract';
import type { Response } from 'express';
import { Access } from '../../common/access';
import { PublicReads } from '../../database/public-reads';
import { PriceCalendarService } from './price-calendar.service';
import { SearchService } from './search.service';
import { SuggestionsService } from './suggestions.service';

@Controller()
@Access('public')
export class SearchController {
  constructor(
    private readonly search: SearchService,
    private readonly calendar: PriceCalendarService,
    private readonly suggestions: SuggestionsService,
    private readonly reads: PublicReads,
  ) {}

  /** Each product once, at its cheapest or earliest trip that the party can hold. */
  @Get('products')
  @ApiOkResponse({ type: SearchResultPageDto })
  async products(
    @Query() query: ProductSearchQueryDto,
    @Res() response: Response,
  ): Promise<void> {
    const json = await this.reads.search(query, () =>
      this.search.searchAsJson(query),
    );
    response
      .setHeader('Content-Type', 'application/json; charset=utf-8')
      .setHeader('Content-Length', json.length)
      .end(json);
  }

  /** The party's lowest total for each day of a month. */
  @Get('price-calendar')
  priceCalendar(
    @Query() query: PriceCalendarQueryDto,
  ): Promise<PriceCalendarDto> {
    return this.reads.search(query, () => this.calendar.month(query));
  }

  /** The cheapest stay+rail beside the cheapest stay+flight; `market` and `type` are ignored. */
  @Get('transport-comparison')
  transportComparison(
    @Query() filter: DatedTripFilterDto,
  ): Promise<TransportComparisonDto> {
    return this.reads.search(filter, () =>
      this.search.compareTransport(filter),
    );
  }

  /** Why a search finds nothing, with nearby dates and places in the same region. */
  @Get('search-suggestions')
  suggest(@Query() filter: DatedTripFilterDto): Promise<SearchSuggestionsDto> {
    return this.reads.search(filter, () => this.suggestions.suggest(filter));
  }
}
