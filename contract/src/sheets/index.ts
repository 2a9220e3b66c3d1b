export * from './sheet.dto';
