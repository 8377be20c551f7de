export const accountStateMigration = ``;
