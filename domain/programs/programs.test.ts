import fc from 'fast-check';

import { currentProgram, estimatedMinutes, nextDayIndex, programSchema } from './program';
import { weekProgress } from './progress';
import { beginWorkout, completeSet, exercisedMs, isUnderWay, logOf, undoSet } from './workout';

const item = { movementId: 'bridge', sets: 3, reps: 12 };
const days = (count, items = [item]) => Array(count).fill({ items });
const program = (details = {}) => ({
  id: 'core',
  name: { tr: '', en: 'Core' },
  description: { tr: '', en: '' },
  discipline: 'pilates',
  level: null,
  days: days(2),
  coverMovementId: '',
  ...details,
});

describe('a program', () => {
  test.each([
    ['the least', days(1, [{ ...item, sets: 1, reps: 1 }]), undefined],
    ['the most', days(7, Array(20).fill({ ...item, sets: 10, reps: 100 })), undefined],
    ['no day', [], 'days'],
    ['8 days', days(8), 'days'],
    ['an empty day', [...days(1), { items: [] }], 'days.1.items'],
    ['21 movements', days(1, Array(21).fill(item)), 'days.0.items'],
    ['0 sets', days(1, [{ ...item, sets: 0 }]), 'days.0.items.0.sets'],
    ['11 sets', days(1, [{ ...item, sets: 11 }]), 'days.0.items.0.sets'],
    ['0 reps', days(1, [{ ...item, reps: 0 }]), 'days.0.items.0.reps'],
    ['101 reps', days(1, [{ ...item, reps: 101 }]), 'days.0.items.0.reps'],
  ])('is held to its limits: %s', (_case, days, wrongField) => {
    const { error } = programSchema.safeParse(program({ days }));
    expect(error?.issues[0].path.join('.')).toBe(wrongField);
  });

  test('renumbers its days and replaces a cover that it no longer uses', () => {
    const edited = program({ days: [{ dayIndex: 4, items: [item] }], coverMovementId: 'plank' });
    expect(programSchema.parse(edited)).toMatchObject({
      days: [{ dayIndex: 0 }],
      coverMovementId: 'bridge',
    });
  });

  test('takes longer over breaths than over repetitions', () => {
    expect(estimatedMinutes([item], { bridge: { held: false } })).toBe(4);
    expect(estimatedMinutes([item], { bridge: { held: true } })).toBe(5);
  });

  test.each([
    [[], 0],
    [[{ programId: 'core', dayIndex: 0 }], 1],
    [[{ programId: 'core', dayIndex: 1 }], 0],
    [[{ programId: 'core', dayIndex: 4 }], 0],
    [[{ programId: 'other', dayIndex: 0 }], 0],
  ])('after %j goes on with day index %i', (logs, next) => {
    expect(nextDayIndex(program(), logs)).toBe(next);
  });

  test('is current if it was the last one used that is still on offer', () => {
    const programs = [program(), program({ id: 'flow' }), program({ id: 'old', archived: true })];
    const logs = ['deleted', 'old', 'flow', 'core'].map((programId) => ({ programId }));
    expect(currentProgram(programs, logs).id).toBe('flow');
    expect(currentProgram(programs, []).id).toBe('core');
  });
});

describe('a workout', () => {
  const sundayNight = new Date(2027, 0, 10, 23, 50);
  const tuesday = new Date(2027, 0, 12, 9, 0);
  const begun = beginWorkout(program(), {
    id: 'w',
    memberId: 'me',
    dayIndex: 0,
    startedAt: sundayNight,
  });

  test('does not count without a completed set', () => {
    const undone = undoSet(completeSet(begun, 0, sundayNight), 0);
    expect(isUnderWay(undone)).toBe(false);
    expect(logOf(undone, 600_000, tuesday)).toBeNull();
  });

  test('finished days later keeps the local day and the minutes of the exercise', () => {
    expect(logOf(completeSet(begun, 1, sundayNight), 300_000, tuesday)).toMatchObject({
      id: 'w',
      date: '2027-01-10',
      activeSeconds: 300,
      completedSets: 1,
      totalSets: 3,
    });
  });

  test('never finishes before it starts, though the clock was set back', () => {
    const log = logOf(completeSet(begun, 0, sundayNight), 0, new Date(2026, 0, 1));
    expect(log.finishedAt).toEqual(sundayNight);
  });

  test('counts each set once, in whatever order Done and Undo are tapped', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(2), fc.boolean())), (taps) => {
        const workout = taps.reduce(
          (before, [set, done]) => (done ? completeSet : undoSet)(before, set, tuesday),
          begun,
        );
        const leftDone = [...new Map(taps).values()].filter(Boolean).length;
        expect(logOf(workout, 0, tuesday)?.completedSets ?? 0).toBe(leftDone);
      }),
      { seed: 7 },
    );
  });

  test.each([
    ['a second on screen', 1000, 2010, 1010],
    ['a suspended app', 1000, 120_000, 0],
    ['a clock set back', 9000, 2000, 0],
    ['a phone left untouched', 1_000_000, 1_001_000, 0],
  ])('times %s', (_case, lastTick, now, counted) => {
    expect(exercisedMs(0, lastTick, now)).toBe(counted);
  });
});

test('a week runs from Monday to Sunday, and its bars add up to its total', () => {
  const log = (date, activeSeconds, completedSets = 1) => ({ date, activeSeconds, completedSets });
  const week = weekProgress('2027-01-06', [
    log('2027-01-03', 600),
    log('2027-01-04', 10),
    log('2027-01-04', 90),
    log('2027-01-05', 600, 0),
    log('2027-01-10', 1200),
    log('2027-01-11', 600),
  ]);
  expect(week.days.map((day) => day.minutes)).toEqual([3, 0, 0, 0, 0, 0, 20]);
  expect(week).toMatchObject({ minutes: 23, workouts: 3 });
});
