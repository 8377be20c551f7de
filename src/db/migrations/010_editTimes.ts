export const editTimesMigration = ``;
