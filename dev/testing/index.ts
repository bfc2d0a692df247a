export { advanceTime, runAction } from './advanceTime';
export {
  fireLayout,
  LANDSCAPE_SIZE,
  PORTRAIT_SIZE,
  pressHardwareBack,
  setWindowSize,
} from './phoneEvents';
export { renderApp, renderRuntime, setUpPhone, START_TIME, type RenderedApp } from './renderApp';
export {
  connectToMonitor,
  enterText,
  openTab,
  performGesture,
  pressButton,
  pressElement,
  scanAndConnect,
  startDemo,
} from './userActions';
