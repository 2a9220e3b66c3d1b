export * from '../rules/boarding-pass';
export * from './barcode-facts';
export * from './barcode.dto';
export * from './issue-tickets.dto';
export * from './ticket.dto';
