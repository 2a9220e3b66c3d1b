export * from '../rules/run-times';
export * from './run-input.dto';
export * from './run.dto';
