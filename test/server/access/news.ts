export default {
  actions: {
    sendNotification: ['admin'],
  },
};
