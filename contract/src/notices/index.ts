export * from '../rules/reminders';
export * from './announcement.dto';
export * from './notice.dto';
