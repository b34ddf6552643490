// One chunk for all of these, because a library that two chunks share becomes part of the first load.
export { PrintCards } from './AdminScreen/access/PrintCards';
export { StoryScreen } from './StoryScreen/StoryScreen';
export { QrCode } from './WallScreen/QrCode';
export { WallScreen } from './WallScreen/WallScreen';
