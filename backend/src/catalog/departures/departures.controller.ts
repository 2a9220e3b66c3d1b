import { Controller, Get, Query } from '@nestjs/common';
import {
  DepartureListDto,
  DepartureOfferDto,
  DepartureOfferQueryDto,
  DepartureQueryDto,
} from '@travel-booking/contract';
import { Access } from '../../common/access';
import { IdParam } from '../../common/input';
import { PublicReads } from '../../database/public-reads';
import { DeparturesService } from './departures.service';

@Controller('departures')
@Access('public')
export class DeparturesController {
  constructor(
    private readonly departures: DeparturesService,
    private readonly reads: PublicReads,
  ) {}

  /** Departures still on sale, sold out or not, in date order within each product. */
  @Get()
  list(@Query() query: DepartureQueryDto): Promise<DepartureListDto> {
    return this.reads.search(query, () => this.departures.list(query));
  }

  /** The trains, flights and rooms that can be chosen, with what is left of each. */
  @Get(':id')
  offer(
    @IdParam() id: string,
    @Query() query: DepartureOfferQueryDto,
  ): Promise<DepartureOfferDto> {
    return this.reads.short(() =>
      this.departures.offer(id, { ...query, publishedOnly: true }),
    );
  }
}
