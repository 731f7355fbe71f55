import en from '../locales/en.json';
import tr from '../locales/tr.json';

test.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'] as const)(
  '%s has a distinct text in each language',
  (key) => {
    expect(new Set([en.ios[key], tr.ios[key]].filter(Boolean)).size).toBe(2);
  },
);
