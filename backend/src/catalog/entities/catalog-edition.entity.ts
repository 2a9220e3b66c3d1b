import { Entity } from '@mikro-orm/core';
import { Row } from '../../database/row';

/**
 * One row. Triggers give it a new id in every commit that changes a product, its legs,
 * room plans, hotel or destination. Departures and allotments leave it alone.
 */
@Entity()
export class CatalogEdition extends Row {}
