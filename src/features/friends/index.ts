export { FriendDetailScreen } from './FriendDetailScreen';
export { FriendsScreen } from './FriendsScreen';
export { useIncomingRequestCount } from './queries';
