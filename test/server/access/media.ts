export default {
  actions: {
    getMediaPass: ['member', 'unregistered', 'instructor', 'admin'],
    removeMedia: ['member', 'admin'],
  },
  functions: { media: 'https', sweepMedia: 'schedule' },
};
