export default {
  actions: {
    sendNotification: ['admin'],
    markInboxRead: ['unregistered', 'member', 'instructor', 'admin'],
    saveAnnouncement: ['admin'],
    deleteAnnouncement: ['admin'],
    saveSurvey: ['admin'],
    deleteSurvey: ['admin'],
    tallySurvey: ['admin'],
    answerSurvey: ['member'],
  },
};
