export function loadDevelopmentEnvironment() {
  process.loadEnvFile(new URL('development.env', import.meta.url));
}
