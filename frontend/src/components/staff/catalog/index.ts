export * from './allotment-parts';
export * from './catalog-fields';
export * from './catalog-screens';
