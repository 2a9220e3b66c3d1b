export { type Format, FORMATS } from '@travel-booking/contract';
