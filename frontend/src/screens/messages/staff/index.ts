export * from './inbox-screen';
export * from './inbox-thread-screen';
export * from './notice-composer-screen';
export * from './sent-notices-screen';
