// One chunk for both, because a library that two chunks share becomes part of the first load.
export { StoryScreen } from './StoryScreen/StoryScreen';
export { WallScreen } from './WallScreen/WallScreen';
