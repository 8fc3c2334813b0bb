import { ClientFormScreen } from './ClientFormScreen';
import { ClientScreen } from './ClientScreen';

declare module '../navigation' {
  interface Routes {
    Client: { clientId: string };
    ClientForm: { clientId?: string };
  }
}

export const clientScreens = { Client: ClientScreen, ClientForm: ClientFormScreen };
