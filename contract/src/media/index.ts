export * from './picture-sizes';
export * from './picture.dto';
