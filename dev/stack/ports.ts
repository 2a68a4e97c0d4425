const SERVICES = [
  'app',
  'mailbox',
  'smtp',
  'auth',
  'firestore',
  'firestoreSocket',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

export type Ports = Record<(typeof SERVICES)[number], number>;

export const APP_PORT = 8081;
const MAILBOX_PORT = 8025;

/** Every port follows from the app's, so a build finds its emulators from its own address. */
export function portsFor(appPort: number): Ports {
  const ports = Object.fromEntries(
    SERVICES.map((name, index) => [name, appPort + 20 + index]),
  ) as Ports;
  return { ...ports, app: appPort, mailbox: appPort === APP_PORT ? MAILBOX_PORT : ports.mailbox };
}
