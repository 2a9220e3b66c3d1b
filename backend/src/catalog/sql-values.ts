export * from '../database/sql-values';
