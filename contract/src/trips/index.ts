export * from './trip.dto';
