export { StoryScreen } from './StoryScreen/StoryScreen';
