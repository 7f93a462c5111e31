import type { DocumentRequest } from '../../services/documents/renderDocument';
import type { ScreenRegistry } from '../screenRegistry';
import { DocumentPreviewScreen } from './DocumentPreviewScreen';

export type DocumentRoutes = {
  DocumentPreview: { request: DocumentRequest };
};

export const documentScreens: ScreenRegistry<DocumentRoutes> = {
  DocumentPreview: {
    getComponent: () => DocumentPreviewScreen,
    isTabBarHidden: true,
  },
};
