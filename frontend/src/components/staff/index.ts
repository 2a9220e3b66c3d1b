export * from './field-layout';
export * from './record-form';
export * from './record-list';
export * from './record-picker';
export * from './repeating-rows';
export * from './saved-by';
