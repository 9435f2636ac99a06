export * from '../protocol/geometry';
