export { NoteDialog } from './NoteDialog';
export { NoteField } from './NoteField';
