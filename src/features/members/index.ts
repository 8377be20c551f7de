export { AddMemberRow } from './AddMemberRow';
export { Avatar } from './Avatar';
export { HiddenNumbersGuard } from './HiddenNumbersGuard';
export { HouseholdGuard } from './HouseholdGuard';
export { MemberDropdown, SelectedMemberDropdown } from './MemberDropdown';
export { MemberEditScreen } from './MemberEditScreen';
export { MemberPickerDialog } from './MemberPickerDialog';
export { MemberRadioList } from './MemberRadioList';
export { ReadingOwnerDialog } from './ReadingOwnerDialog';
