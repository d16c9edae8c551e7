import './services/platform/startUp';
import 'expo-router/entry';
