import type { ScreenRegistry } from '../screenRegistry';

export type ReceivableRoutes = {
  Receivables: undefined;
  ClientStatement: { contactId: string };
  Forecast: undefined;
};

export const receivableScreens: ScreenRegistry<ReceivableRoutes> = {};
