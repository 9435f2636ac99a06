declare module 'virtual:development-backend' {
  export const backend: import('./backendModulePlugin').DevelopmentBackend | null;
}
