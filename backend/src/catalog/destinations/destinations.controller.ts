import { Controller, Get, Query } from '@nestjs/common';
import {
  DepartureAreaListDto,
  DestinationDto,
  DestinationListDto,
  DestinationOfferListDto,
  DestinationOfferQueryDto,
  DestinationQueryDto,
} from '@travel-booking/contract';
import { Access } from '../../common/access';
import { IdParam } from '../../common/input';
import { PublicReads } from '../../database/public-reads';
import { DestinationOffers } from '../search/destination-offers';
import { DestinationsService } from './destinations.service';

@Controller()
@Access('public')
export class DestinationsController {
  constructor(
    private readonly destinations: DestinationsService,
    private readonly destinationOffers: DestinationOffers,
    private readonly reads: PublicReads,
  ) {}

  /** Type-ahead: the best matches first, then the places inside them. */
  @Get('destinations')
  find(@Query() query: DestinationQueryDto): Promise<DestinationListDto> {
    return this.reads.short(() => this.destinations.find(query));
  }

  @Get('destinations/:id')
  get(@IdParam() id: string): Promise<DestinationDto> {
    return this.reads.short(() => this.destinations.get(id));
  }

  /** The party's cheapest bookable trip and the types on sale at each destination. */
  @Get('destination-offers')
  async offers(
    @Query() query: DestinationOfferQueryDto,
  ): Promise<DestinationOfferListDto> {
    const items = await (query.ids
      ? this.destinationOffers.at(query.ids, query)
      : this.destinationOffers.popular(query));
    return { items, nextCursor: null };
  }

  @Get('departure-areas')
  async departureAreas(): Promise<DepartureAreaListDto> {
    return {
      items: await this.reads.short(() => this.destinations.departureAreas()),
      nextCursor: null,
    };
  }
}
