export * from './staff-menu-screen';
