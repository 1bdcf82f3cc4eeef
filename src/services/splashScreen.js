import { hide, preventAutoHideAsync } from 'expo-splash-screen';

// This must run before the first render, or the splash screen hides before the data has loaded.
preventAutoHideAsync();

export const splashScreen = { hideSplash: hide };
