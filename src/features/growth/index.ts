export { BmiForAgeCard } from './BmiForAgeCard';
export { ChildReading } from './ChildReading';
