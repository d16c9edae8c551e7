declare module '*.wav' {
  const asset: import('expo-av').AVPlaybackSource;
  export default asset;
}
