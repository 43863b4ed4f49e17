import Constants from 'expo-constants';

export const apiUrl = Constants.expoConfig.extra.apiUrl;
