import { ClientFormScreen } from './ClientFormScreen';

declare module '../navigation' {
  interface Routes {
    ClientForm: { clientId?: string };
  }
}

export const clientScreens = { ClientForm: ClientFormScreen };
