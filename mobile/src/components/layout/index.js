export { OfflineBanner } from './OfflineBanner';
export { PagedList } from './PagedList';
export { QueryBoundary } from './QueryBoundary';
export { BottomBar, Screen, ScreenScroll } from './Screen';
export { useBottomClearance } from './useBottomClearance';
export { useGoBack } from './useGoBack';
