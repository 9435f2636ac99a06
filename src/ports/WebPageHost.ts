export type WebServices = object;
