import { Check, Entity, Property, Unique, type Opt } from '@mikro-orm/core';
import { References, StaffRecord } from '../../database/row';
import { Product } from './product.entity';

// No index covers the seat counts, so a hold updates its row in place.
@Entity()
@Check({
  name: 'departure_seats',
  expression:
    'seats_held >= 0 and seats_sold >= 0 and seats_held + seats_sold <= seats_total',
})
@Check({
  name: 'departure_prices',
  expression: 'price_per_adult >= 0 and price_per_child >= 0',
})
@Unique({ name: 'departure_once_a_day', properties: ['productId', 'date'] })
export class Departure extends StaffRecord {
  @References(() => Product, { deleteRule: 'cascade' })
  productId!: string;

  @Property({ type: 'date' })
  date!: string;

  @Property({ type: 'integer' })
  pricePerAdult!: number;

  @Property({ type: 'integer' })
  pricePerChild!: number;

  @Property({ type: 'integer' })
  seatsTotal!: number;

  @Property({ type: 'integer', default: 0 })
  seatsHeld: number & Opt = 0;

  @Property({ type: 'integer', default: 0 })
  seatsSold: number & Opt = 0;

  @Property({ type: 'boolean' })
  stopped: boolean & Opt = false;
}
