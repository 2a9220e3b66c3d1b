export * from '../rules/eligibility';
export * from './airport-delay.dto';
export * from './item-input';
export * from './itinerary.dto';
export * from './save-itinerary.dto';
