// Apart from the package's main entry, because Jest cannot load oidc-provider.
export * from './forward';
export * from './pages';
export * from './provider';
