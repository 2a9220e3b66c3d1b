import { Module } from '@nestjs/common';
import { DeparturesController } from './departures/departures.controller';
import { DeparturesService } from './departures/departures.service';
import { DestinationsController } from './destinations/destinations.controller';
import { DestinationsService } from './destinations/destinations.service';
import { ProductsController } from './products/products.controller';
import { ProductsService } from './products/products.service';
import { PriceCalendarService } from './search/price-calendar.service';
import { ProductCards } from './search/product-cards';
import { SearchController } from './search/search.controller';
import { SearchService } from './search/search.service';
import { SuggestionsService } from './search/suggestions.service';
import { WideSearches } from './search/wide-searches';

@Module({
  controllers: [
    SearchController,
    DestinationsController,
    ProductsController,
    DeparturesController,
  ],
  providers: [
    SearchService,
    ProductCards,
    PriceCalendarService,
    SuggestionsService,
    WideSearches,
    DestinationsService,
    ProductsService,
    DeparturesService,
  ],
  exports: [DestinationsService, ProductsService, DeparturesService],
})
export class CatalogModule {}
