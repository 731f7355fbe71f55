export { BannerReasonsProvider, StatusBanners, TrialBanner } from './banners';
export { Loaded } from './Loaded';
export { LoadedScreen } from './LoadedScreen';
export { PagedList } from './PagedList';
