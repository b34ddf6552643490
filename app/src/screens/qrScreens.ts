export { PrintCards } from './AdminScreen/access/PrintCards';
export { StoryScreen } from './StoryScreen/StoryScreen';
export { QrCode } from './WallScreen/QrCode';
