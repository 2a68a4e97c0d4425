import { mdiAccountRemoveOutline, mdiShieldLockOutline, mdiTrayArrowDown } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/patterns/rows';
import { useAction } from '@/components/use-action';
import { useLocalToday } from '@/services/clock';
import { callServer } from '@/services/server';

import { deviceFiles } from '../documents/device-files';
import { NoticeSheet } from '../registration/notice-sheet';

export function DownloadDataRow(): ReactElement {
  const { t } = useTranslation('account');
  const date = useLocalToday();
  const download = useAction(async () => {
    const { json } = await callServer('exportMyData', {});
    await deviceFiles.saveJson(t('settings.downloadName', { date }), json);
  });
  return (
    <Row
      icon={mdiTrayArrowDown}
      tone="clay"
      title={t('settings.download')}
      subtitle={t(download.busy ? 'settings.downloading' : 'settings.downloadHint')}
      onPress={download.run}
    />
  );
}

export function DataRows(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const [readingNotice, setReadingNotice] = useState(false);
  return (
    <>
      <RowGroup caption={t('settings.privacy')}>
        <Row
          icon={mdiShieldLockOutline}
          tone="clay"
          title={t('forms.notice')}
          onPress={() => setReadingNotice(true)}
        />
        <DownloadDataRow />
        <Row
          icon={mdiAccountRemoveOutline}
          tone="danger"
          title={t('deletion.mine')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {readingNotice && <NoticeSheet onClose={() => setReadingNotice(false)} />}
    </>
  );
}
