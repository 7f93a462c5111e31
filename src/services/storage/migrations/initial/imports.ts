export const importStatements: string[] = [];
