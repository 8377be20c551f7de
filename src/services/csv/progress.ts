export { type ProgressOptions, reportProgress } from '../progress';
