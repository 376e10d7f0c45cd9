import 'expo-router/entry';

import '@/stores/backgroundSync';
