// The browser's first load goes without both libraries. A screen that has
// gestures brings its own `GestureHandlerRootView`.
export { Fragment as InputRoot } from 'react';
