import type { ScreenRegistry } from '../screenRegistry';

export type StatementRoutes = {
  StatementImports: undefined;
};

export const statementScreens: ScreenRegistry<StatementRoutes> = {};
