export * from './accounts.dto';
export * from './erasure.dto';
export * from './roles';
export * from './sign-in.dto';
