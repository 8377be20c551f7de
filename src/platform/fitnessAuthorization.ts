export type FitnessAuthorization = object;
