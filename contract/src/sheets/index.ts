export * from './report.dto';
export * from './sheet.dto';
