const staff = ['instructor', 'admin'];

export default {
  actions: {
    requestAppointment: ['member'],
    withdrawRequest: ['member', 'unregistered'],
    cancelBooking: ['member', 'unregistered'],
    approveRequest: staff,
    declineRequest: staff,
    getSessionsLeft: staff,
    findMembers: staff,
    markAttendance: staff,
    bookMember: staff,
    setAvailability: staff,
    cancelClass: staff,
    createClass: ['admin'],
    updateClass: ['admin'],
    closeStudio: ['admin'],
    reopenStudio: ['admin'],
    removeBooking: ['admin'],
    previewWeeklyBooking: ['admin'],
    bookWeekly: ['admin'],
    endWeeklyBooking: ['admin'],
    waiveCharge: ['admin'],
    correctSessions: ['admin'],
    handOverClasses: ['admin'],
  },
};
