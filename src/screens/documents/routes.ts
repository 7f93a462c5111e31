import type { ScreenRegistry } from '../screenRegistry';

export type DocumentRoutes = {
  DocumentPreview: { request: { kind: 'invoice'; id: string } };
};

export const documentScreens: ScreenRegistry<DocumentRoutes> = {};
