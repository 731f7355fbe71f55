import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { i18n } from '@/i18n';
import { tickClock, useClock } from '@/store/clock';
import { setOffline } from '@/store/connection';
import { usePreferences } from '@/store/preferences';
import { forgetReadsWhere, markReadsStale } from '@/store/readCache';
import { endSession } from '@/store/session';
import { serve } from './api';

configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  serve({});
  await endSession();
  setOffline(false);
  forgetReadsWhere(() => true);
  markReadsStale();
  useClock.setState(useClock.getInitialState());
  tickClock();
  usePreferences.setState(usePreferences.getInitialState());
  await i18n.changeLanguage('en');
  await AsyncStorage.clear();
});
