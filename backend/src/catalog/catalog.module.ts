import { Module } from '@nestjs/common';
import { DeparturesController } from './departures/departures.controller';
import { DeparturesService } from './departures/departures.service';
import { DestinationsController } from './destinations/destinations.controller';
import { DestinationsService } from './destinations/destinations.service';
import { ProductShareController } from './products/product-share.controller';
import { ProductsController } from './products/products.controller';
import { ProductsService } from './products/products.service';
import { PriceCalendarService } from './search/price-calendar.service';
import { SearchController } from './search/search.controller';
import { SearchService } from './search/search.service';
import { SuggestionsService } from './search/suggestions.service';
import { TripFinder } from './search/trip-finder';
import { DestinationOffers } from './search/destination-offers';

@Module({
  controllers: [
    SearchController,
    DestinationsController,
    ProductsController,
    ProductShareController,
    DeparturesController,
  ],
  providers: [
    SearchService,
    TripFinder,
    DestinationOffers,
    PriceCalendarService,
    SuggestionsService,
    DestinationsService,
    ProductsService,
    DeparturesService,
  ],
  exports: [DestinationsService, ProductsService, DeparturesService],
})
export class CatalogModule {}
