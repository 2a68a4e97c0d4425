import { mdiCalendarArrowRight, mdiCashEdit, mdiDeleteOutline, mdiPencilOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { Row, RowGroup } from '@/components/patterns/rows';
import { useAction } from '@/components/use-action';
import type { Package } from '@/domain/booking/records';
import { callServer } from '@/services/server';

import { EditPackageSheet } from './edit-package-sheet';
import { ExtendPackageSheet } from './extend-package-sheet';

export function PackageActions({ sold }: { sold: Package }): ReactElement {
  const { t } = useTranslation(['studio', 'common']);
  const { navigate, goBack } = useNavigation();
  const [sheet, setSheet] = useState<'extend' | 'edit'>();
  const close = (): void => setSheet(undefined);
  const packageId = sold.id;

  const remove = useAction(async () => {
    const agreed = await confirm({
      title: t('package.deleteTitle', { name: sold.name }),
      message: t('package.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!agreed) return;
    await callServer('deletePackage', { packageId });
    goBack();
    showToast(t('package.deleted'));
  });

  return (
    <>
      <RowGroup caption={t('package.manage')}>
        <Row
          icon={mdiCalendarArrowRight}
          title={t('package.extend')}
          onPress={() => setSheet('extend')}
        />
        <Row icon={mdiPencilOutline} title={t('package.edit')} onPress={() => setSheet('edit')} />
        <Row
          icon={mdiCashEdit}
          title={t('plan.edit')}
          onPress={() => navigate('PaymentPlan', { packageId })}
        />
        <Row
          icon={mdiDeleteOutline}
          tone="danger"
          title={t('package.delete')}
          onPress={remove.run}
        />
      </RowGroup>
      {sheet === 'extend' && <ExtendPackageSheet sold={sold} onClose={close} />}
      {sheet === 'edit' && <EditPackageSheet sold={sold} onClose={close} />}
    </>
  );
}
