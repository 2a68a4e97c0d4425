jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: (source, setUp) =>
    require('react').useState(() => {
      const player = Object.assign(new globalThis.expo.EventEmitter(), {
        source,
        status: 'loading',
        play: jest.fn(),
        pause: jest.fn(),
      });
      setUp(player);
      return player;
    })[0],
}));
