import { mdiThemeLightDark, mdiTranslate } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/overlays/sheet';
import { Row, RowGroup, type RowProps } from '@/components/patterns/rows';
import { CheckRow } from '@/components/primitives/check-row';
import type { Option } from '@/components/primitives/option';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/localized';
import { type Preferences, setPreferences, usePreferences } from '@/services/preferences';

const THEMES: Preferences['theme'][] = ['system', 'light', 'dark'];

interface PreferenceRowProps<Name extends keyof Preferences> extends RowProps {
  name: Name;
  options: Option<Preferences[Name]>[];
}

function PreferenceRow<Name extends keyof Preferences>({
  name,
  options,
  ...row
}: PreferenceRowProps<Name>): ReactElement {
  const chosen = usePreferences((preferences) => preferences[name]);
  const [choosing, setChoosing] = useState(false);
  const choose = (value: Preferences[Name]): void => {
    setChoosing(false);
    setPreferences({ [name]: value });
  };
  return (
    <>
      <Row
        {...row}
        value={options.find(({ value }) => value === chosen)?.label}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={row.title} onClose={() => setChoosing(false)}>
          <View role="radiogroup" aria-label={row.title}>
            <RowGroup>
              {options.map(({ value, label }) => (
                <CheckRow
                  key={value}
                  role="radio"
                  label={label}
                  checked={value === chosen}
                  onChange={() => choose(value)}
                />
              ))}
            </RowGroup>
          </View>
        </Sheet>
      )}
    </>
  );
}

export function AppearanceRows(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <RowGroup caption={t('settings.appearance')}>
      <PreferenceRow
        name="language"
        icon={mdiTranslate}
        tone="water"
        title={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      />
      <PreferenceRow
        name="theme"
        icon={mdiThemeLightDark}
        tone="water"
        title={t('settings.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
      />
    </RowGroup>
  );
}
