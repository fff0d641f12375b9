/** The name under which servers list this app. */
export const CLIENT_NAME = 'Media Control';

export interface Device {
  id: string;
  name: string;
  appVersion: string;
}
