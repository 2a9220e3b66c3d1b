export * from './range-form';
export type { Stock } from './stock';
export * from './stock-day-form';
export * from './stock-left';
export * from './stock-list';
export * from './stock-range-form';
