/** The least is always 1. */
export const MOST = {
  days: 7,
  movementsInDay: 20,
  sets: 10,
  reps: 100,
  // Each list is read whole, so that it can be searched and opened offline.
  ownPrograms: 50,
  studioPrograms: 200,
  movements: 400,
};
