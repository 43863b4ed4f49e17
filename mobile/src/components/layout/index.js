export { OfflineBanner } from './OfflineBanner';
export { PagedList } from './PagedList';
export { useScreenWidth } from './PhoneColumn';
export { QueryBoundary } from './QueryBoundary';
export { BottomBar, Screen, ScreenScroll } from './Screen';
export { useBottomClearance } from './useBottomClearance';
export { useGoBack } from './useGoBack';
