export { IdeaDetailScreen } from './IdeaDetailScreen/IdeaDetailScreen';
export { InboxScreen } from './InboxScreen/InboxScreen';
export { OrderScreen } from './ScoreScreen/OrderScreen';
export { SearchScreen } from './SearchScreen/SearchScreen';
export { VerificationQueueScreen } from './VerificationQueueScreen/VerificationQueueScreen';
