import { Module } from '@nestjs/common';
import { DeparturesController } from './departures/departures.controller';
import { DeparturesService } from './departures/departures.service';
import { DestinationsController } from './destinations/destinations.controller';
import { DestinationsService } from './destinations/destinations.service';
import { ProductsController } from './products/products.controller';
import { ProductsService } from './products/products.service';

@Module({
  controllers: [DestinationsController, ProductsController, DeparturesController],
  providers: [DestinationsService, ProductsService, DeparturesService],
  exports: [DestinationsService, ProductsService, DeparturesService],
})
export class CatalogModule {}
