import { initializeApp } from 'firebase-admin/app';

initializeApp();

export { copyDisplayName } from './accounts/copyDisplayName';
export { createAccount } from './accounts/createAccount';
export { deleteAccount } from './accounts/deleteAccount';
export { getAccountStatus } from './accounts/getAccountStatus';
export { purgeMemberReadings } from './accounts/purgeMemberReadings';
export * from './fitness';
export { checkFriendRequest } from './friends/checkFriendRequest';
export { removeFriend } from './friends/removeFriend';
export { respondFriendRequest } from './friends/respondFriendRequest';
export { sendFriendRequest } from './friends/sendFriendRequest';
