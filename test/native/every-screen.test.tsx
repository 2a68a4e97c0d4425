import { screen } from '@testing-library/react-native';

import { routes } from '@/app/routes';
import { tabRoutes } from '@/app/tab-routes';
import { common } from '@/localization/en/common';
import { navigationRef } from '@/services/navigation';

import { openApp } from './support/open-app';
import { PEOPLE, sampleStudio } from './support/sample-studio';

const IDS = {
  announcementId: 'saturday-class',
  classId: 'mat',
  instructorId: 'selin',
  memberId: 'elif',
  movementId: 'cat-cow',
  packageId: 'elif',
  programId: 'pilates-beginner',
  recipeId: 'porridge',
  surveyId: 'timetable',
  templateId: 'health',
};

const actions = {
  listRenewals: () => ({ renewals: [], complete: true }),
  tallySurvey: () => ({ responses: 0, votes: {} }),
};

// The app's own tables name the screens, so a new one cannot be left out.
test.each([...Object.entries(tabRoutes), ...Object.entries(routes)])(
  '%s opens from its link',
  async (name, { path, access }) => {
    const errors = jest.spyOn(console, 'error').mockClear();
    await openApp({
      user: PEOPLE[access[0]],
      path: `/${path.replace(/:(\w+)\??/g, (_match, parameter) => IDS[parameter])}`,
      records: await sampleStudio(),
      actions,
    });

    expect(navigationRef.getCurrentRoute().name).toBe(name);
    expect(screen.getAllByRole('heading')).not.toHaveLength(0);
    expect(screen.queryByLabelText(common.loading)).toBeNull();
    for (const failure of [common.crashed, common.loadFailed, common.gone.title])
      expect(screen.queryByText(failure)).toBeNull();
    expect(errors).not.toHaveBeenCalled();
  },
);
