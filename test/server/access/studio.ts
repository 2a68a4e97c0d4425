export default {
  actions: {
    saveStudioInfo: ['admin'],
    addPerson: ['admin'],
    updatePerson: ['admin'],
    changeRole: ['admin'],
    sellPackage: ['admin'],
    updatePackage: ['admin'],
    extendPackage: ['admin'],
    deletePackage: ['admin'],
    listRenewals: ['admin'],
    setPaymentPlan: ['admin'],
    recordPayment: ['admin'],
    reversePayment: ['admin'],
  },
};
