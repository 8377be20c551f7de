export const importsMigration = ``;
