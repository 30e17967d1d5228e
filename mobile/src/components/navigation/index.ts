export { CelebrationScreen } from './CelebrationScreen';
export { Screen } from './Screen';
export { StackHeader } from './StackHeader';
export { TabBar } from './TabBar';
export { TabHeader } from './TabHeader';
export { useBottomInset } from './useBottomInset';
export { useRefreshControl } from './useRefreshControl';
