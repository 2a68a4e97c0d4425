import { mdiCloseCircle, mdiMagnify } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../primitives/icon';
import { IconButton } from '../primitives/icon-button';
import { Input } from '../primitives/input';

interface SearchFieldProps {
  label: string;
  /** In a sheet, keep this state inside the sheet's children, or the caret jumps while typing. */
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={80}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={mdiMagnify} color="muted" />}
      trailing={
        value !== '' && (
          <View className="-mr-3">
            <IconButton
              plain
              icon={mdiCloseCircle}
              color="muted"
              label={t('clear')}
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
}
