export * from '../rules/date-range';
export * from '../rules/product-shape';
export * from './accommodation-input.dto';
export * from './leg-input.dto';
export * from './place-input.dto';
export * from './product-input.dto';
export { EVERY_WEEKDAY, SHORT_CODE } from './staff-fields';
export * from './stock-input.dto';
