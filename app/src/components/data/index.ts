export { BannerReasonsProvider, StatusBanners, TrialBanner } from './banners';
export { Loaded } from './Loaded';
export { LoadedScreen } from './LoadedScreen';
export { KeepsLayoutContext, PagedList } from './PagedList';
