export * from './message.dto';
export * from './thread.dto';
