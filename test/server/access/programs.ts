export default {
  actions: {
    saveMovement: ['admin'],
    setMovementArchived: ['admin'],
    saveStudioProgram: ['admin'],
    setProgramArchived: ['admin'],
  },
};
